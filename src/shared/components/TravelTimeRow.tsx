import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Trend } from '../api/types';
import { colors, numberSizes, radii, spacing } from '../constants/theme';
import { SECTION_STATE_COLORS } from '../constants/trafficAppearance';
import { useFormatter } from '../hooks/useFormatter';
import type { RoadSection } from '../types/traffic';
import { formatRoute } from '../utils/formatRoute';
import { Icon, type IconName } from './Icon';
import { NumberText } from './NumberText';
import { Text } from './Text';

const MINUTES_SIZE = numberSizes.lg;

const TREND_APPEARANCES: Record<Trend, { icon: IconName; color: string }> = {
  increasing: { icon: 'trending-up', color: colors.error },
  stable: { icon: 'trending-neutral', color: colors.textMuted },
  decreasing: { icon: 'trending-down', color: colors.success },
};

function SectionTime({
  section: { state, travelTime, minutes },
}: {
  section: RoadSection;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatter();
  const color = SECTION_STATE_COLORS[state];

  if (state === 'closed') {
    return <Icon name="minus-circle" size={MINUTES_SIZE} color={color} />;
  }
  if (minutes === null || !travelTime) {
    return <NumberText value={t('common.notAvailable')} size={MINUTES_SIZE} color={color} />;
  }
  const trend = TREND_APPEARANCES[travelTime.trend];
  return (
    <>
      <View accessible role="img" aria-label={t(`common.trend.${travelTime.trend}`)}>
        <Icon name={trend.icon} color={trend.color} size={22} />
      </View>
      <NumberText
        value={formatMinutes(minutes)}
        unit={t('common.minutesUnit')}
        size={MINUTES_SIZE}
        color={state === 'free' ? colors.text : color}
        style={styles.minutes}
      />
    </>
  );
}

export function TravelTimeRow({ section }: { section: RoadSection }): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatter();
  const { segment, freeFlowMinutes, state } = section;

  const details: string[] = [t(`common.sectionState.${state}`)];
  if (freeFlowMinutes !== null) {
    details.push(t('common.whenClear', { minutes: formatMinutes(freeFlowMinutes) }));
  }
  return (
    <View accessible style={styles.row}>
      <View style={[styles.stripe, { backgroundColor: SECTION_STATE_COLORS[state] }]} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{formatRoute(segment.fromJunction, segment.toJunction)}</Text>
        <Text variant="caption" color={colors.textMuted}>
          {details.join(' · ')}
        </Text>
      </View>
      <SectionTime section={section} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  stripe: { alignSelf: 'stretch', width: 6, borderRadius: radii.round },
  texts: { flex: 1 },
  minutes: { minWidth: 56, textAlign: 'right' },
});
