import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTracking } from '../../../hooks/useAppStore';
import { useLocationLimitation } from '../../../hooks/usePermissions';
import { Button } from '../../../shared/components/Button';

export function DrivingDisplayButton({ isCompact }: { isCompact: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnRoad = useTracking(tracking => tracking.position !== null);
  const reason = useLocationLimitation() ? 'needsLocation' : 'offRoad';
  return (
    <Button
      icon="steering"
      label={t('map.driving.label')}
      caption={isOnRoad ? undefined : t(`map.driving.${reason}`)}
      disabled={!isOnRoad}
      onPress={() => navigation.navigate('Driving')}
      style={isCompact && styles.compactButton}
    />
  );
}

const styles = StyleSheet.create({
  compactButton: { minHeight: 50 },
});
