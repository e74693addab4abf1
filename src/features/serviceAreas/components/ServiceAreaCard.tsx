import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { LowestPrices } from '../../../domain/fuelPrices';
import type { ServiceArea } from '../../../shared/api/types';
import { Card } from '../../../shared/components/Card';
import { spacing } from '../../../shared/constants/theme';
import { FuelPriceGrid } from './FuelPriceGrid';
import { ServiceAreaHeading } from './ServiceAreaHeading';

interface ServiceAreaCardProps {
  serviceArea: ServiceArea;
  lowestPrices: LowestPrices;
  onPress: (serviceAreaId: string) => void;
}

export function ServiceAreaCard({
  serviceArea,
  lowestPrices,
  onPress,
}: ServiceAreaCardProps): ReactElement {
  return (
    <Card onPress={() => onPress(serviceArea.id)} style={styles.card}>
      <ServiceAreaHeading serviceArea={serviceArea} title={serviceArea.name} hasChevron />
      <FuelPriceGrid serviceArea={serviceArea} lowestPrices={lowestPrices} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
});
