import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { StateMessage } from '@/components/feedback/StateMessage';
import { ScrollContent } from '@/components/layout/ScrollContent';
import type { DecimalSeparator } from '@/domain/decimal';

interface SeparatorQuestionProps {
  /** Digits around one separator, such as `1.250`. */
  sampleText: string;
  onAnswer: (decimalSeparator: DecimalSeparator) => Promise<void>;
}

export function SeparatorQuestion({ sampleText, onAnswer }: SeparatorQuestionProps): ReactNode {
  const separator = sampleText.includes('.') ? '.' : ',';
  const [integerPart, fractionPart] = sampleText.split(separator);
  return (
    <ScrollContent>
      <StateMessage
        icon="help-circle-outline"
        tone="warning"
        title={`What does ${sampleText} mean?`}
        message="The prices in this file can be read two ways. Your answer applies to all of them."
      >
        <Button
          label={`The whole number ${integerPart}${fractionPart}`}
          variant="tinted"
          onPress={() => onAnswer(separator === '.' ? ',' : '.')}
        />
        <Button
          label={`${integerPart} and a fraction`}
          variant="tinted"
          onPress={() => onAnswer(separator)}
        />
      </StateMessage>
    </ScrollContent>
  );
}
