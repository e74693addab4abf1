import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/constants/theme';
import type { CameraRow } from '../utils/cameraOrder';
import { CameraTile } from './CameraTile';
import { TileRow } from './TileRow';

interface CameraTileRowProps {
  row: CameraRow;
  retryKey: number;
  onPress: (cameraId: string) => void;
}

/** It has its own margin, because a list leaves `gap` out when it measures unmounted rows. */
export function CameraTileRow({
  row: { first, second },
  ...tileProps
}: CameraTileRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <TileRow
        left={<CameraTile key={first.id} camera={first} {...tileProps} />}
        right={second && <CameraTile key={second.id} camera={second} {...tileProps} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
});
