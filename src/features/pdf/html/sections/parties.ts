import type { Party } from '../content/documentContent';
import type { Layout } from '../layout/block';
import { createStack } from '../layout/stack';
import { createText, type TextStyle } from '../layout/text';
import type { Typography } from '../template';

/** Returns the address and contact details of `party`, one on each line. */
function createContactList(party: Party, style: TextStyle): Layout | null {
  return createStack(4, [
    createText(party.address, style),
    createText(party.contactLines.join('\n'), style),
  ]);
}

/** Returns the address of `party` on one line, and its contact details on another. */
export function createContactLines(party: Party, style: TextStyle): Layout | null {
  return createStack(0, [
    createText(party.address.replace(/,?\n+/g, ', '), style),
    createText(party.contactLines.join('  ·  '), style),
  ]);
}

export function createParty(party: Party, typography: Typography): Layout | null {
  return createStack(3, [
    createText(party.heading, typography.heading),
    createText(party.name, typography.bold),
    createContactList(party, typography.muted),
  ]);
}
