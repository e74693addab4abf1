import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import { SECTION_STATE_COLORS } from '../constants/trafficAppearance';
import type { RoadSection, SectionState } from '../types/traffic';

interface StateRange {
  state: SectionState;
  lengthM: number;
}

function mergeEqualStates(sections: RoadSection[]): StateRange[] {
  const ranges: StateRange[] = [];
  for (const { state, lengthM } of sections) {
    const previous = ranges[ranges.length - 1];
    if (previous?.state === state) {
      previous.lengthM += lengthM;
    } else {
      ranges.push({ state, lengthM });
    }
  }
  return ranges;
}

/** A strip coloured by speed state, to scale. `sections` are in driving order. */
export function SectionBar({ sections }: { sections: RoadSection[] }): ReactElement {
  return (
    <View aria-hidden style={styles.bar}>
      {mergeEqualStates(sections).map(({ state, lengthM }, index) => (
        <View
          key={index}
          style={[
            styles.range,
            { flexGrow: lengthM, backgroundColor: SECTION_STATE_COLORS[state] },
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
