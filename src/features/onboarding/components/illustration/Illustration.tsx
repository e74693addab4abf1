import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, mapColors } from '../../../../shared/constants/theme';
import { CANVAS, MapDrawing } from './MapDrawing';

const MAX_SCALE = 1.15;
const MIN_HEIGHT_DP = 120;

function BottomFade(): ReactElement {
  return (
    <Svg width="100%" height="16%" style={styles.fade}>
      <Defs>
        <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.background} stopOpacity={0} />
          <Stop offset="0.9" stopColor={colors.background} stopOpacity={1} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#fade)" />
    </Svg>
  );
}

/** A drawn map that fills the free height. `children` use canvas coordinates, and scale to fit. */
export function Illustration({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState(CANVAS);
  const scale = Math.min(MAX_SCALE, size.width / CANVAS.width, size.height / CANVAS.height);

  return (
    <View aria-hidden style={[styles.frame, { paddingTop: insets.top }]}>
      <View onLayout={event => setSize(event.nativeEvent.layout)} style={styles.stage}>
        <View style={[styles.canvas, { transform: [{ scale }] }]}>
          <MapDrawing />
          {children}
        </View>
      </View>
      <BottomFade />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden', backgroundColor: mapColors.land },
  stage: { flexGrow: 1, minHeight: MIN_HEIGHT_DP },
  canvas: {
    ...CANVAS,
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -CANVAS.height / 2,
    marginLeft: -CANVAS.width / 2,
  },
  fade: { position: 'absolute', bottom: 0 },
});
