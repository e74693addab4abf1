import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Junction } from '../../../domain/junctions';
import { Pill } from '../../../shared/components/Pill';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { colors, radii, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';

interface JunctionRowProps {
  junction: Junction;
  /** Set when this junction is one end of the commute. */
  end: 'entry' | 'exit' | undefined;
  isOnTrip: boolean;
  onPress: () => void;
}

export function JunctionRow({ junction, end, isOnTrip, onPress }: JunctionRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatKm } = useFormatter();
  const color = isOnTrip || end ? colors.accent : colors.border;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.line, { backgroundColor: color }]} />
        <View style={[styles.stop, { borderColor: color }, end && styles.endStop]} />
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
  rail: { alignSelf: 'stretch', width: 24, alignItems: 'center', justifyContent: 'center' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 4 },
  stop: {
    width: 16,
    height: 16,
    borderRadius: radii.round,
    borderWidth: 3,
    backgroundColor: colors.background,
  },
  endStop: { width: 24, height: 24, borderWidth: 7 },
  name: { flex: 1, paddingVertical: spacing.sm },
});
