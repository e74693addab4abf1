import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { findCommuteTrip } from '../../../domain/commute';
import { getJunctionLines } from '../../../domain/junctions';
import type { SegmentSpan } from '../../../domain/road/carriageway';
import { getRoadNetwork } from '../../../domain/road/network';
import { useCommute } from '../../../hooks/useCommute';
import { useRoadLabels } from '../../../hooks/useRoadLabels';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RoadSegment } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { Notice } from '../../../shared/components/Notice';
import { Screen } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { spacing } from '../../../shared/constants/theme';
import type { CommuteState } from '../../../store/commuteStore';
import { JunctionRow, type LinkState } from './JunctionRow';

/** Fills a tall screen. */
const INITIAL_ROW_COUNT = 16;
const ENDS = ['entry', 'exit'] as const;

type End = (typeof ENDS)[number];
type Selection = Partial<Record<End, string>>;

function getJunctionNames({ fromJunction, toJunction }: RoadSegment): string[] {
  return [fromJunction, toJunction];
}

export function CommutePicker({ segments }: { segments: RoadSegment[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveCommute, removeCommute } = useRuntime().commute;
  const commute = useCommute();
  const { formatDirection } = useRoadLabels();
  const [selection, setSelection] = useState<Selection>(
    commute.status === 'ready' ? { entry: commute.entry, exit: commute.exit } : {},
  );
  const [activeEnd, setActiveEnd] = useState<End>('entry');

  const { entry, exit } = selection;
  const junctions = entry !== undefined && exit !== undefined ? { entry, exit } : null;
  const network = getRoadNetwork(segments);
  const trip = findCommuteTrip(network, junctions);
  const lines = getJunctionLines(network).map(line => ({ ...line, data: line.junctions }));
  const tripJunctions = trip?.spans.flatMap(({ segment }) => getJunctionNames(segment)) ?? [];

  function getLinkState(span: SegmentSpan | undefined): LinkState {
    if (!span) {
      return 'none';
    }
    const isOnTrip = getJunctionNames(span.segment).every(name => tripJunctions.includes(name));
    return isOnTrip ? 'on_trip' : 'off_trip';
  }

  function selectJunction(name: string): void {
    const otherEnd = activeEnd === 'entry' ? 'exit' : 'entry';
    // Choosing the other end's junction swaps the two ends.
    const otherName = selection[otherEnd] === name ? selection[activeEnd] : selection[otherEnd];
    setSelection({ [activeEnd]: name, [otherEnd]: otherName });
    if (activeEnd === 'entry' || otherName === undefined) {
      setActiveEnd(otherEnd);
    }
  }

  function saveAndClose(newJunctions: CommuteState['junctions']): void {
    if (newJunctions) {
      saveCommute(newJunctions);
    } else {
      removeCommute();
    }
    navigation.goBack();
  }

  return (
    <Screen
      title={t('commute.pickerTitle')}
      headerAccessory={
        commute.status === 'ready' && (
          <IconButton
            icon="trash-can-outline"
            label={t('commute.remove')}
            onPress={() => saveAndClose(null)}
            style={styles.remove}
          />
        )
      }
      footer={
        <Button
          label={t('commute.save')}
          disabled={!trip}
          onPress={() => saveAndClose(junctions)}
        />
      }
    >
      <View style={styles.header}>
        <SegmentedControl
          label={t('commute.title')}
          options={ENDS.map(end => ({ value: end, label: selection[end] ?? t(`commute.${end}`) }))}
          value={activeEnd}
          onChange={setActiveEnd}
        />
        {junctions && !trip && <Notice message={t('commute.noRoute', junctions)} />}
        <SectionLabel>
          {t(activeEnd === 'entry' ? 'commute.chooseEntry' : 'commute.chooseExit')}
        </SectionLabel>
      </View>
      <SectionList
        sections={lines}
        initialNumToRender={INITIAL_ROW_COUNT}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section: { carriageway } }) =>
          carriageway.branch === null ? null : (
            <View style={styles.header}>
              <SectionLabel>{formatDirection(carriageway)}</SectionLabel>
            </View>
          )
        }
        keyExtractor={junction => junction.name}
        renderItem={({
          item,
          section: {
            carriageway: { spans },
          },
        }) => (
          <JunctionRow
            junction={item}
            end={ENDS.find(end => selection[end] === item.name)}
            linkAbove={getLinkState(spans.find(({ segment }) => segment.toJunction === item.name))}
            linkBelow={getLinkState(
              spans.find(({ segment }) => segment.fromJunction === item.name),
            )}
            onPress={() => selectJunction(item.name)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  remove: { marginRight: -spacing.md },
});
