import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { layoutStyles } from '../layout/layoutStyles';
import { Row } from '../layout/Row';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { useFieldBoxStyle } from './useFieldBoxStyle';

interface PickerButtonProps {
  label: string;
  /** Null shows "Not set". */
  valueText: string | null;
  icon?: IconName;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerButton({
  label,
  valueText,
  icon = 'chevron-down',
  hint,
  error,
  isDisabled,
  onPress,
  onClear,
}: PickerButtonProps): ReactNode {
  const boxStyle = useFieldBoxStyle({ hasError: error !== undefined });
  const displayedText = valueText ?? 'Not set';

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row gap="xs">
        <Touchable
          aria-label={`${label}, ${displayedText}`}
          disabled={isDisabled}
          onPress={handlePress}
          style={[boxStyle, styles.box]}
        >
          <AppText color={valueText === null ? 'mutedText' : 'text'} style={layoutStyles.fill}>
            {displayedText}
          </AppText>
          <Icon name={icon} size={18} />
        </Touchable>
        {onClear && valueText !== null && (
          <IconButton icon="close" label={`Clear ${label}`} onPress={onClear} />
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
