import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isPriceOutdated } from '../../../domain/fuelPrices';
import type { FuelPrice } from '../../../shared/api/types';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { colors, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';

interface PriceDateNoteProps {
  prices: FuelPrice[];
  nowMs: number;
  /** Names the fuels, when the note applies to only some of those on screen. */
  hasFuelNames?: boolean;
}

/** The update date of the oldest of `prices`, or nothing when there are none. */
export function PriceDateNote({
  prices,
  nowMs,
  hasFuelNames = false,
}: PriceDateNoteProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  if (prices.length === 0) {
    return null;
  }

  const updatedAtMs = Math.min(...prices.map(price => Date.parse(price.updatedAt)));
  const isOutdated = prices.some(price => isPriceOutdated(price, nowMs));
  const parts: string[] = [];
  if (hasFuelNames) {
    parts.push(prices.map(price => t(`common.fuel.${price.fuel}`)).join(', '));
  }
  parts.push(
    dayjs(updatedAtMs).isSame(nowMs, 'day')
      ? t('serviceAreas.updatedToday', { time: formatTime(updatedAtMs) })
      : t('serviceAreas.updatedOn', { date: formatDay(updatedAtMs, nowMs) }),
  );
  if (isOutdated) {
    parts.push(t('serviceAreas.mayBeOutdated'));
  }

  return (
    <View style={styles.note}>
      {isOutdated && <Icon name="clock-alert-outline" size={16} color={colors.warning} />}
      <Text
        variant="caption"
        color={isOutdated ? colors.warning : colors.textMuted}
        style={styles.text}
      >
        {parts.join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
