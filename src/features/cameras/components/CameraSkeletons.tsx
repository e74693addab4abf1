import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonCards } from '../../../shared/components/Skeleton';
import { spacing } from '../../../shared/constants/theme';
import { TileRow } from './TileRow';

const LIST_ROW_COUNT = 5;

function TileRowSkeleton(): ReactElement {
  const tile = (
    <View style={styles.tile}>
      <Skeleton style={styles.image} />
      <Skeleton style={styles.title} />
      <Skeleton style={styles.caption} />
    </View>
  );
  return <TileRow left={tile} right={tile} />;
}

export function CameraListSkeleton(): ReactElement {
  return (
    <>
      <Skeleton style={styles.heading} />
      {Array.from({ length: LIST_ROW_COUNT }, (_, index) => (
        <TileRowSkeleton key={index} />
      ))}
    </>
  );
}

export function CameraViewSkeleton(): ReactElement {
  return (
    <>
      <Skeleton style={styles.image} />
      <Skeleton style={styles.title} />
      <Skeleton style={styles.heading} />
      <SkeletonCards count={1} />
      <TileRowSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { width: '40%', height: 14, marginTop: spacing.sm },
  tile: { gap: spacing.sm },
  image: { aspectRatio: 16 / 9 },
  title: { width: '60%', height: 16 },
  caption: { width: '80%', height: 12 },
});
