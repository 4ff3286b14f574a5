import type { LabeledValue } from '../content/totalsContent';
import type { Layout } from '../layout/block';
import { createRow } from '../layout/row';
import { createStack } from '../layout/stack';
import { addClassName, createText, measureText, type TextStyle } from '../layout/text';
import type { Typography } from '../template';

/** Returns a label above its value. */
export function createField(
  { label, value }: LabeledValue,
  labelStyle: TextStyle,
  valueStyle: TextStyle,
): Layout | null {
  return createStack(1, [createText(label, labelStyle), createText(value, valueStyle)]);
}

/** Returns one row for each of `details`, with the label on the left and the value on the right. */
export function createDetailList(details: LabeledValue[], typography: Typography): Layout | null {
  const valueStyle = addClassName(typography.small, 'right');
  return createStack(
    3,
    details.map(({ label, value }) =>
      createRow({ gap: 8, widths: [measureText(label, typography.muted), 'fill'] }, [
        createText(label, typography.muted),
        createText(value, valueStyle),
      ]),
    ),
  );
}
