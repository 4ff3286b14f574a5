import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { useAsyncAction, type Action } from '../feedback/useAsyncAction';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Touchable } from '../Touchable';
import { Card } from './Card';
import { layoutStyles } from './layoutStyles';
import { Separator } from './Separator';

/** A card of `MenuRow` children with a line between them. */
export function MenuCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface MenuRowProps {
  icon: IconName;
  label: string;
  value?: string;
  tone?: Tone;
  onPress: Action;
  failureTitle?: string;
}

export function MenuRow({
  icon,
  label,
  value,
  tone,
  onPress,
  failureTitle,
}: MenuRowProps): ReactNode {
  const { runAction, isRunning } = useAsyncAction(onPress, failureTitle);
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      aria-busy={isRunning}
      onPress={runAction}
      style={styles.row}
    >
      <IconTile name={icon} tone={tone} />
      <View style={layoutStyles.fill}>
        <AppText>{label}</AppText>
        {value ? (
          <AppText variant="small" color="mutedText" numberOfLines={2}>
            {value}
          </AppText>
        ) : null}
      </View>
      {isRunning ? <ActivityIndicator /> : <Icon name="chevron-forward" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
