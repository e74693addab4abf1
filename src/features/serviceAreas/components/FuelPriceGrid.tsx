import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  findPrice,
  FUELS,
  isLowestPrice,
  isPriceOutdated,
  type LowestPrices,
  PRICE_FRACTION_DIGITS,
} from '../../../domain/fuelPrices';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { Fuel, FuelPrice, ServiceArea } from '../../../shared/api/types';
import { Icon } from '../../../shared/components/Icon';
import { NumberText } from '../../../shared/components/NumberText';
import { MAX_NARROW_FONT_SCALE, Text } from '../../../shared/components/Text';
import { colors, getTint, numberSizes, radii, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { PriceDateNote } from './PriceDateNote';

export const LOWEST_PRICE_ICON = 'arrow-down-bold';

interface PriceCellProps {
  fuel: Fuel;
  price: FuelPrice | undefined;
  isLowest: boolean;
}

function PriceCell({ fuel, price, isLowest }: PriceCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const priceColor = isLowest ? colors.success : colors.text;

  return (
    <View accessible style={[styles.cell, isLowest && styles.lowestCell]}>
      <Text
        variant="caption"
        color={colors.textSecondary}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_NARROW_FONT_SCALE}
      >
        {t(`common.fuel.${fuel}`)}
      </Text>
      <NumberText
        value={price ? formatNumber(price.eurPerLitre, PRICE_FRACTION_DIGITS) : '–'}
        size={numberSizes.sm}
        color={price ? priceColor : colors.textMuted}
        maxFontSizeMultiplier={MAX_NARROW_FONT_SCALE}
      />
      {price?.isAttended && (
        <Text
          variant="footnote"
          color={colors.textSecondary}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_NARROW_FONT_SCALE}
        >
          {t('serviceAreas.attendedShort')}
        </Text>
      )}
      {isLowest && (
        <View role="img" aria-label={t('serviceAreas.lowestPrice')} style={styles.lowestMark}>
          <Icon name={LOWEST_PRICE_ICON} size={12} color={colors.onAccent} />
        </View>
      )}
    </View>
  );
}

interface FuelPriceGridProps {
  serviceArea: ServiceArea;
  /** Marks the prices that equal these. */
  lowestPrices?: LowestPrices;
}

/** The four fuels side by side, with their update dates below. */
export function FuelPriceGrid({
  serviceArea,
  lowestPrices = {},
}: FuelPriceGridProps): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerNowMs();
  const recentPrices = serviceArea.prices.filter(price => !isPriceOutdated(price, nowMs));
  const outdatedPrices = serviceArea.prices.filter(price => isPriceOutdated(price, nowMs));

  if (serviceArea.prices.length === 0) {
    return <Text color={colors.textMuted}>{t('serviceAreas.noPrices')}</Text>;
  }
  return (
    <View style={styles.grid}>
      <View style={styles.cells}>
        {FUELS.map(fuel => {
          const price = findPrice(serviceArea, fuel);
          const isLowest = price !== undefined && isLowestPrice(price, lowestPrices, nowMs);
          return <PriceCell key={fuel} fuel={fuel} price={price} isLowest={isLowest} />;
        })}
      </View>
      <PriceDateNote prices={recentPrices} nowMs={nowMs} />
      <PriceDateNote prices={outdatedPrices} nowMs={nowMs} hasFuelNames={recentPrices.length > 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    flex: 1,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  lowestCell: { backgroundColor: getTint(colors.success) },
  lowestMark: {
    position: 'absolute',
    top: -8,
    right: -2,
    padding: spacing.xxs,
    borderRadius: radii.round,
    backgroundColor: colors.success,
  },
});
