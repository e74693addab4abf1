import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../constants/theme';
import { SECTION_STATE_COLORS } from '../constants/trafficAppearance';
import type { Section, SectionState } from '../types/traffic';

interface Stretch {
  state: SectionState;
  lengthKm: number;
}

function mergeEqualStates(sections: Section[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const { segment, state } of sections) {
    const lengthKm = Math.abs(segment.endKm - segment.startKm);
    const previous = stretches[stretches.length - 1];
    if (previous?.state === state) {
      previous.lengthKm += lengthKm;
    } else {
      stretches.push({ state, lengthKm });
    }
  }
  return stretches;
}

/** A strip coloured by speed state, to scale. `sections` are in driving order. */
export function SectionBar({ sections }: { sections: Section[] }): ReactElement {
  return (
    <View aria-hidden style={styles.bar}>
      {mergeEqualStates(sections).map(({ state, lengthKm }, index) => (
        <View
          key={index}
          style={[
            styles.stretch,
            { flexGrow: lengthKm, backgroundColor: SECTION_STATE_COLORS[state] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: 2 },
  stretch: { flexBasis: 4, flexShrink: 1, borderRadius: radii.round },
});
