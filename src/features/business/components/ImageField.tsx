import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FieldFrame } from '@/components/form/FieldFrame';
import { IconButton } from '@/components/IconButton';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import type { ImagePath } from '@/domain/imagePath';
import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';

import type { ProfileControl } from './ProfileForm';
import { useImageImport } from '../hooks/useImageImport';

function ImagePreview({ path, label }: { path: ImagePath; label: string }): ReactNode {
  const { imageStore } = useServices();
  const { colors } = useTheme();
  const { data: dataUri } = useQuery({
    queryKey: ['image', path],
    queryFn: () => imageStore.readDataUri(path),
    staleTime: 'static',
  });
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, { backgroundColor: colors.paper, borderColor: colors.cardBorder }]}
    >
      <Image source={dataUri} contentFit="contain" style={layoutStyles.fill} />
    </View>
  );
}

interface ImageFieldProps {
  control: ProfileControl;
  name: 'logoPath' | 'signaturePath';
  label: string;
  hint: string;
}

export function ImageField({ control, name, label, hint }: ImageFieldProps): ReactNode {
  const { value: path, onChange } = useController({ control, name }).field;
  const importImage = useImageImport();
  const noun = label.toLowerCase();
  const actionLabel = `${path ? 'Replace' : 'Add'} ${noun}`;

  async function replaceImage(): Promise<void> {
    const importedPath = await importImage(actionLabel);
    if (importedPath) onChange(importedPath);
  }

  return (
    <FieldFrame label={label} hint={hint}>
      {path ? <ImagePreview path={path} label={`Your ${noun}`} /> : null}
      <Row gap="sm">
        <Button
          label={actionLabel}
          icon="image-outline"
          variant="tinted"
          onPress={replaceImage}
          style={layoutStyles.fill}
        />
        {path ? (
          <IconButton
            icon="trash-outline"
            color="danger"
            label={`Remove ${noun}`}
            onPress={() => onChange(null)}
          />
        ) : null}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  paper: {
    height: 104,
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
