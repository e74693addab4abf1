import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FUELS } from '../../../domain/fuelPrices';
import { Card } from '../../../shared/components/Card';
import { Skeleton, SkeletonControl, SkeletonRow } from '../../../shared/components/Skeleton';
import { spacing } from '../../../shared/constants/theme';

const LIST_CARD_COUNT = 4;

export function ServiceAreaListSkeleton(): ReactElement {
  return (
    <>
      <SkeletonControl />
      {Array.from({ length: LIST_CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonRow />
          <View style={styles.cells}>
            {FUELS.map(fuel => (
              <Skeleton key={fuel} style={styles.cell} />
            ))}
          </View>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  cells: { flexDirection: 'row', gap: spacing.xs },
  cell: { flex: 1, height: 56 },
});
