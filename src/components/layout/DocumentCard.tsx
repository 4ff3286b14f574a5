import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Touchable, type TouchableProps } from '../Touchable';
import { Card } from './Card';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';
import { Separator } from './Separator';

interface DocumentCardProps extends TouchableProps {
  clientName: string;
  /** The number, followed by any other detail. */
  details: string[];
  amount: string;
  /** What `badge` says, for screen readers. */
  statusText: string;
  badge: ReactNode;
  footer?: ReactNode;
}

/** A document in a list: client and details on the left, the amount above a badge on the right. */
export function DocumentCard({
  clientName,
  details,
  amount,
  statusText,
  badge,
  footer,
  ...touchableProps
}: DocumentCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.content}
        aria-label={[clientName, ...details, amount, statusText].join(', ')}
        {...touchableProps}
      >
        <Row wraps gap="sm">
          <View style={styles.description}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {clientName}
            </AppText>
            <Row wraps gap="sm" style={styles.details}>
              {details.map((detail, index) => (
                <AppText
                  key={index}
                  variant="small"
                  color={index === 0 ? 'secondaryText' : 'mutedText'}
                  style={layoutStyles.shrink}
                >
                  {detail}
                </AppText>
              ))}
            </Row>
          </View>
          <View style={[styles.summary, layoutStyles.alignEnd]}>
            <AppText variant="bodyStrong">{amount}</AppText>
            {badge}
          </View>
        </Row>
      </Touchable>
      {footer && <Separator />}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  content: { padding: spacing.lg },
  description: { flexGrow: 1, flexBasis: 110, gap: spacing.xs },
  details: { rowGap: 0 },
  summary: { flexShrink: 1, alignItems: 'flex-end', gap: spacing.xs },
});
