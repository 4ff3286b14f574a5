import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { layoutStyles } from '../layout/layoutStyles';

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The centred content of an empty, no-match, not-found or error state. */
export function StateMessage({
  icon,
  tone,
  title,
  message,
  children,
}: StateMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile name={icon} tone={tone} size={72} />
      <AppText role="heading" variant="title" style={[layoutStyles.centerText, styles.title]}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={layoutStyles.centerText}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 56,
  },
  title: { paddingTop: spacing.sm },
  actions: { minWidth: 200, gap: spacing.sm, paddingTop: spacing.lg },
});
