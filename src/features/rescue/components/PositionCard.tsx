import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StatedPosition } from '../../../domain/statedPosition';
import { useLocationLimitation } from '../../../hooks/usePermissions';
import { useRuntime } from '../../../hooks/useRuntime';
import type { Direction } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import type { IconName } from '../../../shared/components/Icon';
import { IconCircle } from '../../../shared/components/IconCircle';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, MIN_TOUCH_TARGET_DP, spacing } from '../../../shared/constants/theme';
import { usePositionText } from '../hooks/usePositionText';

interface CardLayoutProps {
  icon: IconName;
  color: string;
  title: string;
  lines: string[];
  actions: { label: string; onPress: () => void }[];
}

function CardLayout({ icon, color, title, lines, actions }: CardLayoutProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconCircle name={icon} color={color} />
        <View style={styles.texts}>
          <Text variant="title" style={styles.title}>
            {title}
          </Text>
          {lines.map(line => (
            <Text key={line} variant="caption" color={colors.textSecondary}>
              {line}
            </Text>
          ))}
        </View>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} onPress={onPress} style={styles.action}>
            <Text variant="rowTitle" color={colors.accent} style={styles.actionLabel}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

interface PositionCardProps<Position = StatedPosition | null> {
  position: Position;
  direction: Direction | null;
  onCorrect: () => void;
}

function KnownPositionCard({
  position,
  direction,
  onCorrect,
}: PositionCardProps<StatedPosition>): ReactElement {
  const { t } = useTranslation();
  return (
    <CardLayout
      {...usePositionText(position, direction)}
      icon={position.source === 'gps' ? 'map-marker' : 'map-marker-account'}
      color={colors.accent}
      actions={[{ label: t('rescue.position.correct'), onPress: onCorrect }]}
    />
  );
}

function MissingPositionCard({ onEnter }: { onEnter: () => void }): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useRuntime();
  const limitation = useLocationLimitation();
  const enterAction = { label: t('rescue.position.enter'), onPress: onEnter };

  if (!limitation) {
    return (
      <CardLayout
        icon="crosshairs-question"
        color={colors.textSecondary}
        title={t('rescue.position.searching')}
        lines={[t('rescue.position.searchingHint')]}
        actions={[enterAction]}
      />
    );
  }
  const enableAction = {
    label: t('rescue.position.enableLocation'),
    onPress: () => void permissions.resolveLimitation(limitation),
  };
  return (
    <CardLayout
      icon="map-marker-off"
      color={colors.warning}
      title={t('rescue.position.unavailable')}
      lines={[t('rescue.position.unavailableHint')]}
      actions={[enterAction, enableAction]}
    />
  );
}

export function PositionCard({ position, direction, onCorrect }: PositionCardProps): ReactElement {
  if (!position) {
    return <MissingPositionCard onEnter={onCorrect} />;
  }
  return <KnownPositionCard position={position} direction={direction} onCorrect={onCorrect} />;
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  title: { fontSize: 20, lineHeight: 25 },
  actions: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  action: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET_DP,
    justifyContent: 'center',
    padding: spacing.sm,
  },
  actionLabel: { fontSize: 15, lineHeight: 19, textAlign: 'center' },
});
