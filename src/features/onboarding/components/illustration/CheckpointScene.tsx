import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../../shared/components/Icon';
import { SpeedLimitSign } from '../../../../shared/components/SpeedLimitSign';
import { colors, withOpacity } from '../../../../shared/constants/theme';
import { CAMERA_ICON, SERVICE_AREA_ICON } from '../../../../shared/constants/trafficAppearance';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { DriverArrow, IconPin, Pin } from './MapPins';
import { SceneCard } from './SceneCard';

export const EXAMPLE_CHECKPOINT = { limitKmh: 90, distanceM: 500 };

export function CheckpointScene(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { limitKmh, distanceM } = EXAMPLE_CHECKPOINT;
  return (
    <>
      <SceneCard
        leading={<SpeedLimitSign limitKmh={limitKmh} size={66} />}
        title={t('common.checkpointKind.fixed')}
        value={formatDistance(distanceM)}
        trailing={<Icon name="volume-high" size={32} color={colors.white} />}
        style={styles.card}
      />
      <IconPin x={44} y={231} icon={CAMERA_ICON} />
      <IconPin x={300} y={236} icon={SERVICE_AREA_ICON} isBelow />
      <Pin x={154} y={215}>
        <SpeedLimitSign limitKmh={limitKmh} size={48} />
      </Pin>
      <DriverArrow x={240} y={207} headingDeg={294} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.danger,
    boxShadow: `0 0 40px ${withOpacity(colors.danger, 0.55)}`,
  },
});
