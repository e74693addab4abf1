import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/constants/theme';

/** Lays its children out in three equal columns. */
export function PhotoGrid({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.grid}>
      {Children.map(children, child => child !== null && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
});
