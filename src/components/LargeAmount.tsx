import type { ReactNode } from 'react';

import { AppText } from './AppText';

/** The most characters that fit across a card at full size on a 320-point screen. */
const FULL_SIZE_LENGTH = 15;

export function LargeAmount({ text }: { text: string }): ReactNode {
  return (
    <AppText
      variant={text.length > FULL_SIZE_LENGTH ? 'title' : 'amount'}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {text}
    </AppText>
  );
}
