import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getRoadNetwork } from '../../../domain/road/network';
import type { EventType, StaticData } from '../../../shared/api/types';
import { Chip } from '../../../shared/components/Chip';
import { DirectionFilter } from '../../../shared/components/DirectionControls';
import { EVENT_APPEARANCES } from '../../../shared/constants/eventAppearance';
import { spacing } from '../../../shared/constants/theme';
import type { EventFilter } from '../../../shared/types/listFilters';

const EVENT_TYPES: EventType[] = ['accident', 'queue', 'roadwork', 'closure', 'weather', 'other'];

interface EventFiltersProps {
  staticData: StaticData;
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
}

export function EventFilters({ staticData, filter, onChange }: EventFiltersProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.filters}>
      <View style={styles.directions}>
        <DirectionFilter
          directions={getRoadNetwork(staticData.segments).directions}
          destinations={staticData.road.destinations}
          value={filter.direction}
          onChange={direction => onChange({ ...filter, direction })}
        />
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label={t('events.typeFilter')} style={styles.types}>
          <Chip
            label={t('events.allTypes')}
            isSelected={filter.type === 'all'}
            onPress={() => onChange({ ...filter, type: 'all' })}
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
