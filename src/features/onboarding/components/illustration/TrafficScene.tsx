import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../../shared/components/Icon';
import { IconCircle } from '../../../../shared/components/IconCircle';
import { EVENT_APPEARANCES } from '../../../../shared/constants/eventAppearance';
import { colors, getGlow, withOpacity } from '../../../../shared/constants/theme';
import { CAMERA_ICON, SERVICE_AREA_ICON } from '../../../../shared/constants/trafficAppearance';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { DriverArrow, IconPin } from './MapPins';
import { SceneCard } from './SceneCard';

const EXAMPLE_DISTANCE_M = 2_400;

export function TrafficScene(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { queue, roadwork } = EVENT_APPEARANCES;
  return (
    <>
      <SceneCard
        leading={<IconCircle name={queue.icon} color={queue.color} size={64} />}
        title={t('onboarding.queueAhead')}
        value={formatDistance(EXAMPLE_DISTANCE_M)}
        trailing={<Icon name="access-point" size={30} color={colors.success} />}
        style={styles.card}
      />
      <IconPin x={44} y={231} {...roadwork} />
      <IconPin x={116} y={244} icon={SERVICE_AREA_ICON} isBelow />
      <IconPin x={198} y={195} {...queue} />
      <IconPin x={256} y={228} icon={CAMERA_ICON} isBelow />
      <DriverArrow x={340} y={203} headingDeg={228} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: withOpacity(colors.accent, 0.6),
    backgroundColor: colors.background,
    ...getGlow(colors.accent),
  },
});
