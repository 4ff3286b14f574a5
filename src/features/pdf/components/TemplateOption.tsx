import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TouchableCard } from '@/components/layout/Card';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import { TEMPLATE_NAMES, type TemplateId } from '@/domain/document';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { DocumentHtmlView } from './DocumentHtmlView';
import { buildDocumentHtml, type DocumentHtmlRequest } from '../html/buildDocumentHtml';
import { getPreviewSize } from '../html/pageBox';

interface TemplateOptionProps {
  templateId: TemplateId;
  sample: Omit<DocumentHtmlRequest, 'templateId'>;
  isSelected: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function TemplateOption({
  templateId,
  sample,
  isSelected,
  isLocked,
  onPress,
}: TemplateOptionProps): ReactNode {
  const { colors } = useTheme();
  const name = TEMPLATE_NAMES[templateId];
  const { width, height } = getPreviewSize(sample.paperSize);
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? `${name}, Premium` : name}
      onPress={onPress}
      style={[styles.card, isSelected && { borderColor: colors.primary }]}
    >
      <View
        aria-hidden
        style={[
          styles.thumbnail,
          { aspectRatio: width / height, backgroundColor: colors.neutralTint },
        ]}
      >
        <DocumentHtmlView
          html={buildDocumentHtml({ ...sample, templateId })}
          label={name}
          isInteractive={false}
        />
      </View>
      <Row gap="xs" style={styles.caption}>
        <AppText
          variant="smallStrong"
          color={isSelected ? 'primary' : 'text'}
          style={layoutStyles.fill}
        >
          {name}
        </AppText>
        {isLocked && <Icon name="lock-closed" color="premium" size={16} />}
        {isSelected && <Icon name="checkmark-circle" color="primary" size={18} />}
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '40%', gap: 0, padding: 0, borderWidth: 2, overflow: 'hidden' },
  thumbnail: { pointerEvents: 'none' },
  caption: { padding: spacing.md },
});
