import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/constants/theme';
import { MAX_PHOTO_COUNT } from '../constants';

/** One row of equal cells. With few children, they keep the width that a full row gives them. */
export function PhotoRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child !== null && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', margin: -spacing.xs },
  // Not `flex` with `maxWidth`: at some widths, Yoga collapses cells that all reach that limit.
  cell: { width: `${100 / MAX_PHOTO_COUNT}%`, flexShrink: 1, padding: spacing.xs },
});
