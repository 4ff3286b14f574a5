import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import type { CalendarDate } from '@/domain/calendarDate';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/ServicesContext';

type Element = ReturnType<typeof screen.getByRole>;

/** Enough for the longest chain of query, render and navigation that one user action starts. */
const SETTLE_ROUND_COUNT = 8;

/** Runs the fake timers for `durationMs`, then lets queries, renders and navigation finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(5));
  }
}

/** Launches the app at `initialUrl`, with fake timers. */
export async function renderApp(services: Services, initialUrl = '/'): Promise<void> {
  jest.mocked(AppState.addEventListener).mockClear();
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime();
}

/** Kills the app without warning, and launches it again on the same phone. */
export async function restartApp(services: Services, initialUrl?: string): Promise<void> {
  screen.unmount();
  await renderApp(services, initialUrl);
}

export async function returnToForeground(): Promise<void> {
  act(() => {
    for (const [type, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (type === 'change') listener('active');
    }
  });
  await advanceTime();
}

export function getButton(name: string | RegExp): Element {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp): Element | null {
  return screen.queryByRole('button', { name });
}

/** Returns the labels of the matching buttons, in screen order. */
export function listButtonLabels(name: RegExp): string[] {
  return screen.queryAllByRole('button', { name }).map((button) => button.props.accessibilityLabel);
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(getButton(name));
  await advanceTime();
}

/** Presses twice before the app can render in between. */
export async function doublePressButton(name: string): Promise<void> {
  const button = getButton(name);
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
}

export async function longPressButton(name: RegExp): Promise<void> {
  fireEvent(getButton(name), 'longPress');
  await advanceTime();
}

/** Presses a tab, a radio button or a switch. */
export async function selectOption(label: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
}

export async function focusField(label: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'focus', { nativeEvent: {} });
  await advanceTime();
}

/** Also waits for a type-ahead's suggestions to close. */
export async function blurField(label: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'blur', { nativeEvent: {} });
  await advanceTime(500);
}

/** Replaces the text of each field, keyed by its label. */
export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime();
  }
}

export async function pickDate(label: string, date: CalendarDate): Promise<void> {
  await pressButton(new RegExp(`^${label}, `));
  await fillFields({ 'Date picker': date });
}

export async function openDrawerEntry(title: string): Promise<void> {
  await pressButton('Open menu');
  // The drawer's visibility is an animated property, which does not update under Jest.
  fireEvent.press(
    screen.getByLabelText(new RegExp(`^${title}(,|$)`), { includeHiddenElements: true }),
  );
  await advanceTime();
}

/** Does what the header's back button, the iOS swipe and Android's back action do. */
export async function goBack(): Promise<void> {
  act(() => router.back());
  await advanceTime();
}

export function getPreviewHtml(): string {
  return screen.getByLabelText('PDF preview').props.source.html;
}

/** Returns the text of the previewed document, with one space between its elements. */
export function getPreviewText(): string {
  return getPreviewHtml()
    .replace(/<head>.*<\/head>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

/** Call it in a test that makes the app log an error on purpose. */
export function silenceErrorLog(): void {
  jest.spyOn(console, 'error').mockImplementation();
}
