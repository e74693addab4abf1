import { useTranslation } from 'react-i18next';

import { findBranchLabel } from '../../../domain/alerts/alertLabels';
import type { RoadPoint, RoadRange } from '../../../domain/road/roadPoint';
import { useTracking } from '../../../hooks/useAppStore';
import { useStaticDataQuery } from '../../../hooks/useRoadData';

/** "Towards Pisa" while `location` is beyond a fork that the driver has not reached, else null. */
export function useBranchLabel(location: RoadPoint | RoadRange): string | null {
  const { t } = useTranslation();
  const { data: staticData } = useStaticDataQuery();
  return useTracking(({ position }) =>
    staticData && position ? findBranchLabel(staticData, position, location, t) : null,
  );
}
