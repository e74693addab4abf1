import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Icon, type IconName } from '../../../../shared/components/Icon';
import { SpeedLimitSign } from '../../../../shared/components/SpeedLimitSign';
import { colors, getGlow, radii, spacing, withOpacity } from '../../../../shared/constants/theme';
import { useFormatter } from '../../../../shared/hooks/useFormatter';
import { EXAMPLE_CHECKPOINT } from './CheckpointScene';
import { CANVAS } from './MapDrawing';
import { SceneCard } from './SceneCard';

const CALL_BUTTONS: { icon: IconName; backgroundColor: string }[] = [
  { icon: 'microphone-off', backgroundColor: colors.surfaceRaised },
  { icon: 'phone-hangup', backgroundColor: colors.danger },
  { icon: 'bluetooth-audio', backgroundColor: colors.surfaceRaised },
];

function PhoneDrawing(): ReactElement {
  return (
    <Svg {...CANVAS} style={styles.drawing}>
      <Rect
        x={105}
        y={8}
        width={180}
        height={304}
        rx={30}
        fill={colors.background}
        stroke={colors.border}
        strokeWidth={5}
      />
      <Rect x={171} y={18} width={48} height={12} rx={6} fill={colors.border} />
      <Circle cx={195} cy={182} r={33} fill={colors.success} fillOpacity={0.1} />
      <Circle cx={195} cy={182} r={25} fill={colors.success} fillOpacity={0.18} />
      <Circle cx={195} cy={175} r={7} fill={colors.success} />
      <Path d="M181 195c0-12 28-12 28 0z" fill={colors.success} />
      <G fill="none" stroke={colors.accent} strokeWidth={3} strokeLinecap="round">
        <Path d="M88 158q-9 14 0 28M302 158q9 14 0 28" />
        <Path d="M75 150q-14 22 0 44M315 150q14 22 0 44" strokeOpacity={0.45} />
      </G>
    </Svg>
  );
}

/** A phone in a call, with a checkpoint notification over it. */
export function CallScene(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  return (
    <>
      <PhoneDrawing />
      <View style={styles.buttons}>
        {CALL_BUTTONS.map(({ icon, backgroundColor }) => (
          <View key={icon} style={[styles.button, { backgroundColor }]}>
            <Icon name={icon} size={22} color={colors.white} />
          </View>
        ))}
      </View>
      <SceneCard
        leading={<SpeedLimitSign limitKmh={EXAMPLE_CHECKPOINT.limitKmh} size={60} />}
        title={t('common.checkpointKind.fixed')}
        value={formatDistance(EXAMPLE_CHECKPOINT.distanceM)}
        trailing={<Icon name="bell-ring" size={30} color={colors.accent} />}
        style={styles.card}
      />
    </>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute' },
  buttons: {
    position: 'absolute',
    top: 226,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
  },
  button: { padding: spacing.sm, borderRadius: radii.round },
  card: {
    top: 40,
    borderWidth: 1,
    borderColor: withOpacity(colors.accent, 0.6),
    backgroundColor: colors.surfaceRaised,
    ...getGlow(colors.accent),
  },
});
