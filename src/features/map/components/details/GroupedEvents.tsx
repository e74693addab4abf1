import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFreshness } from '../../../../hooks/useFreshness';
import { useRoadLabels } from '../../../../hooks/useRoadLabels';
import type { TrafficEvent } from '../../../../shared/api/types';
import { ListRow } from '../../../../shared/components/ListRow';
import { RowGroup } from '../../../../shared/components/RowGroup';
import { SectionLabel } from '../../../../shared/components/SectionLabel';
import { getEventAppearance } from '../../../../shared/constants/eventAppearance';
import type { MapSelection } from '../../../../shared/types/navigation';
import { getEventName } from '../../../../shared/utils/eventTexts';

interface GroupedEventsProps {
  events: TrafficEvent[];
  onSelect: (selection: MapSelection) => void;
}

/** The other events of the marker that opened the sheet, if it was shared. */
export function GroupedEvents({ events, onSelect }: GroupedEventsProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRange } = useRoadLabels();
  const { isEventOutdated } = useFreshness();

  if (events.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('map.event.nearby')}</SectionLabel>
      <RowGroup>
        {events.map(event => {
          const { icon, color } = getEventAppearance(event, isEventOutdated(event));
          return (
            <ListRow
              key={event.id}
              icon={icon}
              iconColor={color}
              title={getEventName(event, t)}
              subtitle={formatRange(event)}
              onPress={() => onSelect({ kind: 'event', id: event.id })}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
