import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { TouchableCard } from '@/components/layout/Card';
import { layoutStyles } from '@/components/layout/layoutStyles';
import { Row } from '@/components/layout/Row';
import type { PlanOffer } from '@/services/subscriptionService';
import { useTheme } from '@/theme/ThemeProvider';

import { describeTerms, PLAN_NAMES } from '../subscriptionText';

interface PlanCardProps {
  offer: PlanOffer;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanCard({ offer, isSelected, onPress }: PlanCardProps): ReactNode {
  const { colors } = useTheme();
  const name = PLAN_NAMES[offer.plan];
  const terms = describeTerms(offer);
  return (
    <TouchableCard
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${terms}`}
      onPress={onPress}
      style={isSelected && { borderColor: colors.premium, backgroundColor: colors.premiumTint }}
    >
      <Row>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'premium' : 'mutedText'}
          size={24}
        />
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="small" color="secondaryText">
            {terms}
          </AppText>
        </View>
      </Row>
    </TouchableCard>
  );
}
