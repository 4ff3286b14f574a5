import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DATE_INPUT_WIDTH, DateInput } from '@/components/form/DateInput';
import { FieldRow } from '@/components/form/FieldRow';
import { SegmentedTabs } from '@/components/form/SegmentedTabs';
import { IconButton } from '@/components/IconButton';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { addCalendarDays } from '@/domain/calendarDate';
import type { Period } from '@/domain/report';
import { useToday } from '@/hooks/TodayProvider';
import { spacing } from '@/theme/tokens';

import { formatPeriodName, getPeriod, type PeriodUnit } from '../reportPeriod';

export const INITIAL_PERIOD_UNIT = 'year';

const UNIT_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
  { value: 'custom', label: 'Custom' },
] as const;

interface PeriodControlsProps {
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodControls({ period, onChange }: PeriodControlsProps): ReactNode {
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit | 'custom'>(INITIAL_PERIOD_UNIT);
  const { startDate, endDate } = period;

  function changeUnit(nextUnit: PeriodUnit | 'custom'): void {
    setUnit(nextUnit);
    if (nextUnit !== 'custom') onChange(getPeriod(nextUnit, endDate < today ? endDate : today));
  }

  return (
    <View style={styles.controls}>
      <SegmentedTabs label="Period" options={UNIT_OPTIONS} value={unit} onChange={changeUnit} />
      {unit === 'custom' ? (
        <FieldRow minimumFieldWidth={DATE_INPUT_WIDTH}>
          <DateInput
            label="From"
            value={startDate}
            onChange={(date) =>
              onChange({ startDate: date, endDate: date > endDate ? date : endDate })
            }
          />
          <DateInput
            label="To"
            value={endDate}
            onChange={(date) =>
              onChange({ startDate: date < startDate ? date : startDate, endDate: date })
            }
          />
        </FieldRow>
      ) : (
        <Row>
          <IconButton
            icon="chevron-back"
            label={`Previous ${unit}`}
            onPress={() => onChange(getPeriod(unit, addCalendarDays(startDate, -1)))}
          />
          <AppText
            role="heading"
            accessibilityLiveRegion="polite"
            variant="title"
            style={[layoutStyles.fill, layoutStyles.centerText]}
          >
            {formatPeriodName(unit, period)}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label={`Next ${unit}`}
            onPress={() => onChange(getPeriod(unit, addCalendarDays(endDate, 1)))}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm } });
