import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, MIN_TOUCH_TARGET_DP, radii, spacing } from '../constants/theme';
import { Card } from './Card';

/** A block in the shape of content that is still loading. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactElement {
  return <View style={[styles.block, style]} />;
}

export function SkeletonControl(): ReactElement {
  return <Skeleton style={styles.control} />;
}

/** A round icon and two lines of text. */
export function SkeletonRow(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton style={styles.icon} />
      <View style={styles.lines}>
        <Skeleton style={styles.title} />
        <Skeleton style={styles.caption} />
      </View>
    </View>
  );
}

export function SkeletonCards({ count }: { count: number }): ReactElement {
  return (
    <>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <SkeletonRow />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.field, backgroundColor: colors.surfaceRaised },
  control: { height: MIN_TOUCH_TARGET_DP, borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: 44, height: 44, borderRadius: radii.round },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '50%', height: 16 },
  caption: { width: '85%', height: 12 },
});
