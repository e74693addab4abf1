import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { colors, mapColors } from '../../../../shared/constants/theme';

export const CANVAS = { width: 390, height: 320 };

/** The map extends this far beyond each edge of the canvas, to fill any screen at any scale. */
const CANVAS_MARGIN = 320;
const WIDTH = CANVAS.width + 2 * CANVAS_MARGIN;
const HEIGHT = CANVAS.height + 2 * CANVAS_MARGIN;

const PARKS = [
  'M74-110C110-90 150-20 186 34S250 140 236 158 160 110 112 70 44 10 56-40 56-118 74-110Z',
  'M372 236C400 220 470 240 480 290S420 340 390 318 352 252 372 236Z',
  'M-150 60C-110 30-40 50-34 96S-70 170-116 160-180 90-150 60Z',
  'M330-70C360-96 430-84 446-44S410 14 372 2 308-46 330-70Z',
  'M70 296C100 278 160 290 166 318S120 366 88 352 48 312 70 296Z',
];
const TOWNS = [
  'M86 198C96 182 110 190 120 180S146 188 142 202 128 222 110 220 80 212 86 198Z',
  'M330 62C340 50 366 52 370 66S360 92 344 88 322 74 330 62Z',
  'M296 268C308 256 330 262 334 274S320 296 306 292 288 278 296 268Z',
];
const RIVER =
  'M-320 230C-160 170-80 220 0 186S110 168 170 176 236 130 290 108 380 96 430 60 600 40 710-20';
const MINOR_ROADS = [
  'M18 240C26 280 44 320 70 380S100 520 90 640',
  'M114 200C104 140 60 110 20 70S-80 0-140-120',
  'M280-140C320-110 380-70 440-50S600-30 710-60',
  'M348 72C330 20 290-20 280-140S260-260 220-320',
  'M348 72C362 110 366 150 362 186M312 276C306 256 300 244 296 232M312 276C330 330 380 380 460 420',
];

const ROAD_WEST = 'M-320 290C-200 270-100 262 0 246C40 240 70 232 104 238C128 241 144 228 164 217';
const ROAD_QUEUE = 'M164 217C184 206 200 199 220 203';
const ROAD_SLOW = 'M220 203C246 208 262 230 290 230';
const ROAD_EAST = 'M290 230C326 230 362 182 390 150C450 82 560 110 710 60';
const ROAD = [ROAD_WEST, ROAD_QUEUE, ROAD_SLOW, ROAD_EAST].join('');

/** An invented landscape, crossed by an expressway with a queue on one carriageway. */
export function MapDrawing(): ReactElement {
  return (
    <Svg
      width={WIDTH}
      height={HEIGHT}
      viewBox={`${-CANVAS_MARGIN} ${-CANVAS_MARGIN} ${WIDTH} ${HEIGHT}`}
      style={styles.map}
    >
      <Path d={PARKS.join('')} fill={mapColors.park} />
      <Path d={TOWNS.join('')} fill={mapColors.builtUp} />
      <G fill="none" strokeLinecap="round">
        <Path d={RIVER} stroke={colors.info} strokeOpacity={0.2} strokeWidth={2.5} />
        <Path d={MINOR_ROADS.join('')} stroke={mapColors.road} strokeWidth={1.5} />
        <Path d={ROAD} stroke={colors.success} strokeOpacity={0.06} strokeWidth={34} />
        <Path d={ROAD} stroke={colors.background} strokeWidth={17} />
        <Path d={ROAD} stroke={colors.success} strokeWidth={4} transform="translate(0.8 3.4)" />
        <G strokeWidth={4} transform="translate(-0.8 -3.4)">
          <Path d={ROAD_WEST + ROAD_EAST} stroke={colors.success} />
          <Path d={ROAD_SLOW} stroke={colors.warning} />
          <Path d={ROAD_QUEUE} stroke={colors.error} />
        </G>
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', top: -CANVAS_MARGIN, left: -CANVAS_MARGIN },
});
