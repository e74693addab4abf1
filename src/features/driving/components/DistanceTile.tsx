import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HudNumber, HudText } from '../../../shared/components/HudText';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { colors, hudSizes, radii, spacing } from '../../../shared/constants/theme';
import { useDistanceAhead } from '../../alerts/hooks/useDistanceAhead';
import { useIsSignalLost } from '../hooks/useIsSignalLost';

interface DistanceTileProps {
  icon: IconName;
  label: string;
  emptyLabel: string;
  /** Undefined when nothing of this kind is ahead. */
  distanceM: number | undefined;
}

export function DistanceTile({
  icon,
  label,
  emptyLabel,
  distanceM,
}: DistanceTileProps): ReactElement {
  const { getDistanceQuantity } = useDistanceAhead();
  const isSignalLost = useIsSignalLost();
  const isEmpty = distanceM === undefined;

  return (
    <View accessible style={styles.tile}>
      <Icon name={icon} size={28} color={isEmpty ? colors.textMuted : colors.accent} />
      <View style={styles.texts}>
        {!isEmpty && (
          <HudNumber
            {...(isSignalLost ? { value: '–' } : getDistanceQuantity(distanceM))}
            size={hudSizes.value}
          />
        )}
        <HudText
          size={hudSizes.caption}
          weight="regular"
          color={colors.textSecondary}
          numberOfLines={isEmpty ? 2 : 1}
        >
          {isEmpty ? emptyLabel : label}
        </HudText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 156,
    height: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
});
