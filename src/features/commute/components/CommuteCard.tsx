import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CommuteSummary } from '../../../hooks/useCommute';
import { Card } from '../../../shared/components/Card';
import { SectionBar } from '../../../shared/components/SectionBar';
import { Text } from '../../../shared/components/Text';
import {
  TotalDelayPill,
  TotalEstimateText,
  TotalMinutes,
} from '../../../shared/components/TravelTotalParts';
import { colors, numberSizes, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { formatRoute } from '../../../shared/utils/formatRoute';
import { commuteStyles } from './commuteStyles';

interface CommuteCardProps {
  commute: CommuteSummary;
  heading?: string;
  /** Follows the trip's length. */
  details: string | undefined;
  onPress?: () => void;
}

export function CommuteCard({
  commute,
  heading,
  details,
  onPress,
}: CommuteCardProps): ReactElement {
  const { formatDistance } = useFormatter();

  return (
    <Card onPress={onPress} style={[commuteStyles.frame, styles.card]}>
      <View style={styles.line}>
        <View style={commuteStyles.texts}>
          {heading !== undefined && (
            <Text variant="label" color={colors.accent}>
              {heading}
            </Text>
          )}
          <Text variant="subtitle">{formatRoute(commute.entry, commute.exit)}</Text>
          <Text variant="caption" color={colors.textSecondary}>
            {[formatDistance(commute.endM - commute.startM), details].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={styles.total}>
          <TotalMinutes total={commute.total} size={numberSizes.xxl} />
          <TotalDelayPill total={commute.total} />
        </View>
      </View>
      <View style={styles.line}>
        <View style={commuteStyles.texts}>
          <SectionBar sections={commute.sections} />
        </View>
        <TotalEstimateText total={commute.total} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  total: { alignItems: 'flex-end' },
});
