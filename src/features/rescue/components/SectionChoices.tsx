import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRoadNetwork } from '../../../hooks/useRoadNetwork';
import type { Direction, RoadSegment } from '../../../shared/api/types';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { useFormatter } from '../../../shared/hooks/useFormatter';

interface SectionChoicesProps {
  direction: Direction | null;
  onSelect: (segment: RoadSegment) => void;
}

/** The sections of the main line and then of each branch, in driving order. */
export function SectionChoices({ direction, onSelect }: SectionChoicesProps): ReactElement {
  const { t } = useTranslation();
  const { formatKmRange } = useFormatter();
  const { carriageways, directions } = useRoadNetwork();
  const segments = carriageways
    .filter(carriageway => carriageway.direction === (direction ?? directions[0]))
    .flatMap(({ spans }) => spans.map(span => span.segment));

  function formatSubtitle({ branch, startKm, endKm }: RoadSegment): string {
    const kmRange = t('common.km', { km: formatKmRange(startKm, endKm) });
    return branch ? `${t('position.branch', { branch })} · ${kmRange}` : kmRange;
  }

  return (
    <RowGroup>
      {segments.map(segment => (
        <ListRow
          key={segment.id}
          title={`${segment.fromJunction} – ${segment.toJunction}`}
          subtitle={formatSubtitle(segment)}
          onPress={() => onSelect(segment)}
        />
      ))}
    </RowGroup>
  );
}
