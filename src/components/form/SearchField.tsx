import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';
import { inputTypography } from '@/theme/tokens';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useFieldBoxStyle } from './useFieldBoxStyle';
import { Row } from '../layout/Row';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ isFocused });
  return (
    <Row gap="sm" style={[boxStyle, styles.box]}>
      <Icon name="search-outline" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.mutedText}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={colorScheme}
        style={[inputTypography, styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="mutedText"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: 0, paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
  },
});
