import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../shared/components/Text';
import {
  TotalDelayPill,
  TotalEstimateText,
  TotalMinutes,
} from '../../../shared/components/TravelTotalParts';
import { colors, numberSizes, spacing } from '../../../shared/constants/theme';
import type { TravelTotal } from '../../../shared/types/traffic';

/** The heading of a group of sections, with their total. */
export function GroupTotal({ title, total }: { title: string; total: TravelTotal }): ReactElement {
  return (
    <View accessible style={styles.heading}>
      <View style={styles.texts}>
        <Text variant="label" color={colors.textMuted}>
          {title}
        </Text>
        <TotalEstimateText total={total} />
      </View>
      <TotalDelayPill total={total} />
      <TotalMinutes total={total} size={numberSizes.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  texts: { flex: 1 },
});
