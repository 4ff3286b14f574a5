import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TouchableCard } from './Card';
import { layoutStyles } from './layoutStyles';
import { Row } from './Row';

interface CatalogCardProps {
  graphic: ReactNode;
  name: string;
  detail: string | null;
  detailLineCount?: number;
  onPress: () => void;
}

/** A client or an item in its list. */
export function CatalogCard({
  graphic,
  name,
  detail,
  detailLineCount = 1,
  onPress,
}: CatalogCardProps): ReactNode {
  return (
    <TouchableCard aria-label={detail ? `${name}, ${detail}` : name} onPress={onPress}>
      <Row>
        {graphic}
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          {detail ? (
            <AppText variant="small" color="secondaryText" numberOfLines={detailLineCount}>
              {detail}
            </AppText>
          ) : null}
        </View>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </TouchableCard>
  );
}
