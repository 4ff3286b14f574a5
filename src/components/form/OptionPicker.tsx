import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createSearchText, normalizeSearchText } from '@/domain/searchText';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { StateMessage } from '../feedback/StateMessage';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { layoutStyles } from '../layout/layoutStyles';
import { ListControls } from '../layout/ListControls';
import { Row } from '../layout/Row';
import { Touchable } from '../Touchable';
import type { Option } from './fieldProps';
import { SearchField } from './SearchField';

const SEARCHABLE_OPTION_COUNT = 12;

export interface OptionPickerProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A full-screen list of options, with search when the list is long. */
export function OptionPicker<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionPickerProps<Value>): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeSearchText(query);
  const matches = options.filter(({ label, detail = null }) =>
    createSearchText(label, detail).includes(normalizedQuery),
  );

  function selectOption(option: Option<Value>): void {
    onSelect(option.value);
    onClose();
  }

  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        style={[layoutStyles.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}
      >
        <ListControls>
          <Row>
            <AppText role="heading" variant="title" style={layoutStyles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {options.length >= SEARCHABLE_OPTION_COUNT && (
            <SearchField label="Search" value={query} onChange={setQuery} />
          )}
        </ListControls>
        <FlashList
          data={matches}
          keyExtractor={(option) => String(option.value)}
          renderItem={({ item }) => (
            <OptionRow
              option={item}
              isSelected={item.value === value}
              onPress={() => selectOption(item)}
            />
          )}
          ListEmptyComponent={
            <StateMessage
              icon="search-outline"
              tone="neutral"
              title="No matches"
              message="Check the spelling, or try fewer letters."
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: spacing.lg,
            paddingBottom: insets.bottom + spacing.lg,
          }}
        />
      </View>
    </Modal>
  );
}

interface OptionRowProps {
  option: Option<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

function OptionRow({ option: { label, detail }, isSelected, onPress }: OptionRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      style={[styles.option, isSelected && { backgroundColor: colors.primaryTint }]}
    >
      <AppText
        variant={detail ? 'bodyStrong' : 'body'}
        style={detail ? styles.code : layoutStyles.fill}
      >
        {label}
      </AppText>
      {detail ? (
        <AppText color="secondaryText" style={layoutStyles.fill}>
          {detail}
        </AppText>
      ) : null}
      {isSelected && <Icon name="checkmark" color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  code: { minWidth: sizes.touchTarget },
});
