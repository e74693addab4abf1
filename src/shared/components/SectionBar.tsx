import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { SECTION_STATE_COLORS } from '../constants/trafficAppearance';
import type { RoadSection, SectionState } from '../types/traffic';

interface StateRange {
  state: SectionState;
  lengthKm: number;
}

function mergeEqualStates(sections: RoadSection[]): StateRange[] {
  const ranges: StateRange[] = [];
  for (const { segment, state } of sections) {
    const lengthKm = Math.abs(segment.endKm - segment.startKm);
    const previous = ranges[ranges.length - 1];
    if (previous?.state === state) {
      previous.lengthKm += lengthKm;
    } else {
      ranges.push({ state, lengthKm });
    }
  }
  return ranges;
}

/** A strip coloured by speed state, to scale. `sections` are in driving order. */
export function SectionBar({ sections }: { sections: RoadSection[] }): ReactElement {
  return (
    <View aria-hidden style={styles.bar}>
      {mergeEqualStates(sections).map(({ state, lengthKm }, index) => (
        <View
          key={index}
          style={[
            styles.range,
            { flexGrow: lengthKm, backgroundColor: SECTION_STATE_COLORS[state] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: spacing.xxs },
  range: { flexBasis: 4, flexShrink: 1, borderRadius: radii.round },
});
