import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, fillFields, pressButton } from './app';

const SHEET_ANIMATION_MS = 1500;

/** Presses the button that opens the payment sheet, which appears only after its views lay out. */
export async function openPaymentSheet(buttonName: string | RegExp): Promise<void> {
  await pressButton(buttonName);
  const sheet = screen.UNSAFE_getByType(BottomSheetModalProvider);
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  act(() => {
    for (const view of sheet.findAll((node) => typeof node.type === 'string')) {
      view.props.onLayout?.({ nativeEvent: { layout } });
      view.props.onContentSizeChange?.(390, 400);
    }
  });
  await advanceTime(SHEET_ANIMATION_MS);
}

/** Presses the button that closes the payment sheet, and waits for the sheet to slide away. */
export async function submitPaymentSheet(buttonName = 'Save payment'): Promise<void> {
  await pressButton(buttonName);
  await advanceTime(SHEET_ANIMATION_MS);
}

/** Sends what the checkout page posts to the app. */
export async function postCheckoutMessage(data: string): Promise<void> {
  fireEvent(screen.getByLabelText('Checkout'), 'message', { nativeEvent: { data } });
  await advanceTime();
}

/** On the Paywall, starts the weekly trial and finishes its checkout. */
export async function buyPremium(): Promise<void> {
  await pressButton('Start free trial');
  await postCheckoutMessage('finished');
}

/** In a new document, types the fewest fields that make it valid: 100.00 for Harbor Café. */
export function fillSimpleDocument(textsByLabel?: Record<string, string>): Promise<void> {
  return fillFields({
    'Client name': 'Harbor Café',
    Description: 'Boiler service',
    'Unit price': '100',
    ...textsByLabel,
  });
}
