import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { layoutStyles } from '../layout/layoutStyles';
import { Row } from '../layout/Row';

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
  actions?: Pick<ButtonProps, 'label' | 'onPress'>[];
}

export function Notice({
  message,
  icon = 'information-circle-outline',
  tone = 'primary',
  actions,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors[`${tone}Tint`], borderColor: `${colors[tone]}55` },
      ]}
    >
      <Row gap="sm" style={styles.message}>
        <Icon name={icon} color={tone} />
        <AppText variant="small" accessibilityLiveRegion="polite" style={layoutStyles.fill}>
          {message}
        </AppText>
      </Row>
      {actions && (
        <Row wraps gap="xs" style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action.label}
              {...action}
              variant="ghost"
              tone={tone}
              style={layoutStyles.shrink}
            />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderWidth: 1, borderRadius: radii.control },
  message: { alignItems: 'flex-start', padding: spacing.md },
  actions: { justifyContent: 'flex-end', marginTop: -spacing.md },
});
