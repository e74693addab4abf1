import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRescue } from '../../../hooks/useRescue';
import { Icon } from '../../../shared/components/Icon';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { EMERGENCY_NUMBER } from '../../../shared/constants/emergency';
import { colors, MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';
import { getOpenRescue, type StoredRescue } from '../../../store/rescueStore';
import { PHASE_APPEARANCES } from '../../rescue/constants';
import { useRescuePhase } from '../../rescue/hooks/useRescuePhase';
import { bannerStyles } from './bannerStyles';

function RescueBanner({ request }: { request: StoredRescue }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const phase = useRescuePhase(request);
  const { icon, color } = PHASE_APPEARANCES[phase];
  return (
    <Touchable
      onPress={() => navigation.navigate('Rescue')}
      style={[bannerStyles.banner, styles.banner, { borderColor: color }]}
    >
      <IconCircle name={icon} color={color} size={34} />
      <Text variant="rowTitle" numberOfLines={2} style={bannerStyles.texts}>
        {t(`rescue.banner.${phase}`, { number: EMERGENCY_NUMBER })}
      </Text>
      <Icon name="chevron-right" color={colors.textMuted} />
    </Touchable>
  );
}

export function OpenRescueBanner(): ReactElement | null {
  const request = useRescue(getOpenRescue);
  return request && <RescueBanner request={request} />;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_TARGET_DP,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
