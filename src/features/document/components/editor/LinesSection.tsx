import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Notice } from '@/components/feedback/Notice';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Section } from '@/components/layout/Section';
import type { BusinessProfile } from '@/domain/business';
import { formatCount } from '@/domain/countText';
import { LIMITS } from '@/domain/limits';
import { useServices } from '@/services/ServicesContext';

import { LineEditor } from './LineEditor';
import { LineSummary } from './LineSummary';
import { createEmptyLine } from '../../documentDraft';
import { listInvalidLineIndexes, type DocumentForm } from '../../hooks/useDocumentForm';

/** A long document opens with its last lines, and shows earlier ones this many at a time. */
const LINE_BATCH_SIZE = 30;

export function LinesSection({
  form,
  profile,
}: {
  form: DocumentForm;
  profile: BusinessProfile;
}): ReactNode {
  const { control } = form;
  const { decimalSeparator } = useServices().locale;
  const { fields: lines, append, move, remove } = useFieldArray({ control, name: 'lines' });
  const { errors, submitCount } = useFormState({ control, name: 'lines' });
  const [expandedIndex, setExpandedIndex] = useState(
    lines.at(-1)?.description ? null : lines.length - 1,
  );
  const [shownBatchCount, setShownBatchCount] = useState(1);

  const [handledSubmitCount, setHandledSubmitCount] = useState(submitCount);
  if (submitCount !== handledSubmitCount) {
    setHandledSubmitCount(submitCount);
    setExpandedIndex(listInvalidLineIndexes(errors)[0] ?? expandedIndex);
  }

  const hiddenLineCount = Math.max(0, lines.length - shownBatchCount * LINE_BATCH_SIZE);
  const listError = errors.lines?.root?.message ?? errors.lines?.message;

  function addLine(): void {
    append(createEmptyLine(profile, decimalSeparator));
    setExpandedIndex(lines.length);
  }

  function moveLine(fromIndex: number, toIndex: number): void {
    move(fromIndex, toIndex);
    setExpandedIndex(toIndex);
  }

  function removeLine(index: number): void {
    remove(index);
    setExpandedIndex(null);
  }

  function renderLine(key: string, index: number): ReactNode {
    if (index === expandedIndex) {
      return (
        <LineEditor
          key={key}
          form={form}
          index={index}
          lineCount={lines.length}
          onMove={(toIndex) => moveLine(index, toIndex)}
          onRemove={() => removeLine(index)}
          onCollapse={() => setExpandedIndex(null)}
        />
      );
    }
    if (index < hiddenLineCount) return null;
    return <LineSummary key={key} form={form} index={index} onExpand={setExpandedIndex} />;
  }

  return (
    <Section title="Lines">
      {hiddenLineCount > 0 && (
        <Button
          label={`Show earlier lines (${hiddenLineCount})`}
          icon="chevron-up"
          variant="ghost"
          onPress={() => setShownBatchCount(shownBatchCount + 1)}
        />
      )}
      {lines.map((line, index) => renderLine(line.id, index))}
      {listError ? <FieldFrame error={listError} /> : null}
      {lines.length < LIMITS.lineCount ? (
        <Button label="Add line" icon="add" variant="outline" onPress={addLine} />
      ) : (
        <Notice
          tone="warning"
          message={`A document can have at most ${formatCount(LIMITS.lineCount, 'line')}.`}
        />
      )}
    </Section>
  );
}
