import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Button } from '../Button';
import type { DialogRequest } from './dialogContext';
import { Card } from '../layout/Card';

interface DialogProps<Value> {
  request: DialogRequest<Value>;
  onClose: (value: Value | null) => void;
}

export function Dialog<Value>({ request, onClose }: DialogProps<Value>): ReactNode {
  const { title, message, actions, cancelLabel = 'Cancel' } = request;
  const { colors } = useTheme();

  function dismissDialog(): void {
    onClose(null);
  }

  useAndroidBack(dismissDialog);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View
      role="alertdialog"
      aria-modal
      accessibilityViewIsModal
      onAccessibilityEscape={dismissDialog}
      style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <Pressable aria-hidden onPress={dismissDialog} style={StyleSheet.absoluteFill} />
      <Card style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.text}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message ? <AppText color="secondaryText">{message}</AppText> : null}
          </View>
          {actions.map(({ value, ...buttonProps }) => (
            <Button
              key={buttonProps.label}
              {...buttonProps}
              variant={actions.length === 1 ? 'filled' : 'tinted'}
              onPress={() => onClose(value)}
            />
          ))}
          <Button
            label={cancelLabel}
            variant={actions.length === 0 ? 'filled' : 'ghost'}
            onPress={dismissDialog}
          />
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  card: { width: '100%', maxWidth: 400, maxHeight: '85%', padding: 0 },
  content: { gap: spacing.sm, padding: spacing.xl },
  text: { gap: spacing.sm, paddingBottom: spacing.md },
});
