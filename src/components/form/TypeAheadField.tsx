import { createContext, use, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/services/ServicesContext';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { useAsyncAction, type Action } from '../feedback/useAsyncAction';
import { Icon, type IconName } from '../Icon';
import { layoutStyles } from '../layout/layoutStyles';
import { Touchable } from '../Touchable';
import { FormScrollContext } from './formScrollContext';
import { TextField, type TextFieldProps } from './TextField';

/** Focus leaves the input before it reaches a suggestion, so the list closes after a delay. */
const CLOSE_DELAY_MS = 200;

const CloseSuggestionsContext = createContext<(() => void) | null>(null);

interface TypeAheadFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  /** Renders `Suggestion` rows for `text`, while the field has focus. */
  renderSuggestions: (text: string) => ReactNode;
  /** Runs when focus leaves the field without a suggestion being pressed. */
  onLeave?: Action;
}

export function TypeAheadField<Values extends FieldValues>({
  renderSuggestions,
  onLeave,
  ...textFieldProps
}: TypeAheadFieldProps<Values>): ReactNode {
  const formScroll = use(FormScrollContext);
  const [listState, setListState] = useState<'open' | 'closing' | 'closed'>('closed');
  const text: string = useWatch({
    control: textFieldProps.control,
    name: textFieldProps.name,
    exact: true,
  });
  const isVisible = listState !== 'closed';

  const { runAction: runLeaveAction } = useAsyncAction(() => onLeave?.());
  const finishClosing = useEffectEvent(() => {
    setListState('closed');
    runLeaveAction();
  });
  useEffect(() => {
    if (listState !== 'closing') return;
    const timer = setTimeout(() => finishClosing(), CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [listState]);

  useEffect(() => {
    if (listState !== 'open') return;
    formScroll?.setHasSuggestions(true);
    return () => formScroll?.setHasSuggestions(false);
  }, [formScroll, listState]);

  function handleFocusChange(isFocused: boolean): void {
    if (isFocused) setListState('open');
    else setListState((state) => (state === 'open' ? 'closing' : state));
  }

  function closeSuggestions(): void {
    setListState('closed');
    Keyboard.dismiss();
  }

  return (
    <View>
      <TextField
        {...textFieldProps}
        onFocusChange={handleFocusChange}
        onChangeText={() => setListState('open')}
      />
      {isVisible && (
        <View onFocus={() => handleFocusChange(true)} onBlur={() => handleFocusChange(false)}>
          <CloseSuggestionsContext value={closeSuggestions}>
            {renderSuggestions(text)}
          </CloseSuggestionsContext>
        </View>
      )}
    </View>
  );
}

interface SuggestionProps {
  icon: IconName;
  label: string;
  detail?: string | null;
  onPress: () => void;
}

export function Suggestion({ icon, label, detail, onPress }: SuggestionProps): ReactNode {
  const { colors } = useTheme();
  const closeSuggestions = useRequiredContext(CloseSuggestionsContext, 'CloseSuggestionsContext');

  function handlePress(): void {
    closeSuggestions();
    onPress();
  }

  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={handlePress}
      style={[styles.suggestion, { backgroundColor: colors.primaryTint }]}
    >
      <Icon name={icon} color="primary" />
      <View style={layoutStyles.fill}>
        <AppText variant="smallStrong" numberOfLines={2}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
