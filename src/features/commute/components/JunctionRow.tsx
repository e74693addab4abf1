import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Junction } from '../../../domain/junctions';
import { Pill } from '../../../shared/components/Pill';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';

/** The road between a junction and its neighbour in the list. `none` is beyond the line's end. */
export type LinkState = 'on_trip' | 'off_trip' | 'none';

const LINK_COLORS: Record<LinkState, string> = {
  on_trip: colors.accent,
  off_trip: colors.border,
  none: colors.transparent,
};

interface JunctionRowProps {
  junction: Junction;
  /** Set when this junction is one end of the commute. */
  end: 'entry' | 'exit' | undefined;
  linkAbove: LinkState;
  linkBelow: LinkState;
  onPress: () => void;
}

export function JunctionRow({
  junction,
  end,
  linkAbove,
  linkBelow,
  onPress,
}: JunctionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();
  const isOnTrip = linkAbove === 'on_trip' || linkBelow === 'on_trip';
  const color = isOnTrip || end ? colors.accent : colors.border;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.diagram}>
        <View style={[styles.link, { backgroundColor: LINK_COLORS[linkAbove] }]} />
        <View style={[styles.link, { backgroundColor: LINK_COLORS[linkBelow] }]} />
        <View style={[styles.node, { borderColor: color }, end && styles.endNode]} />
      </View>
      <Text variant="rowTitle" style={styles.name}>
        {junction.name}
      </Text>
      {end && <Pill label={t(`commute.${end}`)} color={colors.accent} />}
      <Text variant="caption" color={colors.textMuted}>
        {t('common.km', { km: formatKm(junction.km) })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  diagram: { alignSelf: 'stretch', width: 24, alignItems: 'center', justifyContent: 'center' },
  link: { flex: 1, width: 4 },
  node: {
    position: 'absolute',
    width: 16,
    height: 16,
    borderRadius: radii.round,
    borderWidth: 3,
    backgroundColor: colors.background,
  },
  endNode: { width: 24, height: 24, borderWidth: 7 },
  name: { flex: 1, paddingVertical: spacing.sm },
});
