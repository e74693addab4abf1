import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getDirections } from '../../../domain/roadOrder';
import type { EventType, StaticData } from '../../../shared/api/types';
import { Chip } from '../../../shared/components/Chip';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';
import { spacing } from '../../../shared/constants/theme';
import { EVENT_APPEARANCES } from '../../../shared/constants/trafficAppearance';
import type { EventFilter } from '../utils/eventList';

const EVENT_TYPES: EventType[] = ['accident', 'queue', 'roadwork', 'closure', 'weather', 'other'];

interface EventFiltersProps {
  staticData: StaticData;
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
}

export function EventFilters({ staticData, filter, onChange }: EventFiltersProps): ReactElement {
  const { t } = useTranslation();
  const directionOptions = getDirections(staticData.segments).map(direction => ({
    value: direction,
    label: t('common.to', { destination: staticData.road.destinations[direction] }),
  }));

  return (
    <View style={styles.filters}>
      <View style={styles.directions}>
        <SegmentedControl
          label={t('common.direction')}
          options={[{ value: null, label: t('common.bothDirections') }, ...directionOptions]}
          value={filter.direction}
          onChange={direction => onChange({ ...filter, direction })}
        />
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label={t('events.typeFilter')} style={styles.types}>
          <Chip
            label={t('events.allTypes')}
            isSelected={filter.type === null}
            onPress={() => onChange({ ...filter, type: null })}
          />
          {EVENT_TYPES.map(type => (
            <Chip
              key={type}
              icon={EVENT_APPEARANCES[type].icon}
              label={t(`events.types.${type}`)}
              isSelected={filter.type === type}
              onPress={() => onChange({ ...filter, type })}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingBottom: spacing.sm },
  directions: { paddingHorizontal: spacing.lg },
  types: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
