import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { findCommuteRoute, getJunctions } from '../../../domain/commute';
import { useCommute } from '../../../hooks/useCommute';
import { useRuntime } from '../../../hooks/useRuntime';
import type { RoadSegment } from '../../../shared/api/types';
import { Button } from '../../../shared/components/Button';
import { IconButton } from '../../../shared/components/IconButton';
import { Screen } from '../../../shared/components/Screen';
import { SectionLabel } from '../../../shared/components/SectionLabel';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { spacing } from '../../../shared/constants/theme';
import type { CommuteState } from '../../../store/commuteStore';
import { JunctionRow } from './JunctionRow';

const ENDS = ['entry', 'exit'] as const;

type End = (typeof ENDS)[number];
type Selection = Partial<Record<End, string>>;

export function CommutePicker({ segments }: { segments: RoadSegment[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveCommute, removeCommute } = useRuntime().commute;
  const commute = useCommute();
  const [selection, setSelection] = useState<Selection>(
    commute.status === 'ready' ? { entry: commute.entry, exit: commute.exit } : {},
  );
  const [activeEnd, setActiveEnd] = useState<End>('entry');

  const { entry, exit } = selection;
  const junctions = entry !== undefined && exit !== undefined ? { entry, exit } : null;
  const route = junctions && findCommuteRoute(segments, junctions);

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
      title={t('commute.title')}
      headerAccessory={
        commute.status === 'ready' && (
          <IconButton
            icon="trash-can-outline"
            label={t('commute.remove')}
            onPress={() => saveAndClose(null)}
          />
        )
      }
      footer={
        <Button
          label={t('commute.save')}
          disabled={!route}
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
        <SectionLabel>
          {t(activeEnd === 'entry' ? 'commute.chooseEntry' : 'commute.chooseExit')}
        </SectionLabel>
      </View>
      <FlatList
        data={getJunctions(segments)}
        keyExtractor={junction => junction.name}
        renderItem={({ item }) => (
          <JunctionRow
            junction={item}
            end={ENDS.find(end => selection[end] === item.name)}
            isOnRoute={!!route && item.km >= route.minKm && item.km <= route.maxKm}
            onPress={() => selectJunction(item.name)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
