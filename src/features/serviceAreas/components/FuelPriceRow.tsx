import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  isLowestPrice,
  type LowestPrices,
  PRICE_FRACTION_DIGITS,
} from '../../../domain/fuelPrices';
import type { Fuel, FuelPrice } from '../../../shared/api/types';
import { NumberText } from '../../../shared/components/NumberText';
import { Text } from '../../../shared/components/Text';
import { colors, numberSizes, spacing } from '../../../shared/constants/theme';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { PriceDateNote } from './PriceDateNote';

interface FuelPriceRowProps {
  fuel: Fuel;
  price: FuelPrice | undefined;
  lowestPrices: LowestPrices;
  nowMs: number;
}

export function FuelPriceRow({
  fuel,
  price,
  lowestPrices,
  nowMs,
}: FuelPriceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isLowest = price !== undefined && isLowestPrice(price, lowestPrices, nowMs);

  return (
    <View accessible style={styles.row}>
      <View style={styles.texts}>
        <Text variant="rowTitle">{t(`common.fuel.${fuel}`)}</Text>
        {price ? (
          <PriceDateNote prices={[price]} nowMs={nowMs} />
        ) : (
          <Text variant="caption" color={colors.textMuted}>
            {t('serviceAreas.noPrice')}
          </Text>
        )}
        {price?.isAttended && (
          <Text variant="caption" color={colors.textSecondary}>
            {t('serviceAreas.attended')}
          </Text>
        )}
        {isLowest && (
          <Text variant="captionStrong" color={colors.success}>
            {t('serviceAreas.lowestInDirection')}
          </Text>
        )}
      </View>
      {price && (
        <NumberText
          value={formatNumber(price.eurPerLitre, PRICE_FRACTION_DIGITS)}
          unit={t(fuel === 'methane' ? 'serviceAreas.perKg' : 'serviceAreas.perLitre')}
          size={numberSizes.lg}
          color={isLowest ? colors.success : colors.text}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
});
