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
  cell: { flex: 1, maxWidth: `${100 / MAX_PHOTO_COUNT}%`, padding: spacing.xs },
});
