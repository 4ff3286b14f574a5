import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ThemeColors } from '@/theme/colors';

import { useAsyncAction, type Action } from './feedback/useAsyncAction';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: Action;
  color?: keyof ThemeColors;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'secondaryText',
  isDisabled,
}: IconButtonProps): ReactNode {
  const { runAction } = useAsyncAction(onPress);
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={runAction} style={styles.button}>
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
