import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findTotalToExit, getEventsOnTrip, isBlockingClosure } from '../../../domain/commute';
import type { RoadPosition } from '../../../domain/road/position';
import { getDestination } from '../../../domain/roadLabels';
import { useCommuteTrip } from '../../../hooks/useCommute';
import { useActiveEvents, useSections } from '../../../hooks/useRoadData';
import type { Road } from '../../../shared/api/types';
import { HudText } from '../../../shared/components/HudText';
import { colors, hudSizes } from '../../../shared/constants/theme';
import { useIsSignalLost } from '../hooks/useIsSignalLost';

/** A longer headline does not fit between the speed and Close on one line. */
const MAX_LARGE_HEADLINE_LENGTH = 9;

interface Summary {
  caption: string;
  headline: string;
}

/** Undefined off the commute, without a signal, and when the exit or the way to it is closed. */
function useTimeToExit(position: RoadPosition): Summary | undefined {
  const { t } = useTranslation();
  const trip = useCommuteTrip();
  const sections = useSections();
  const events = useActiveEvents();
  const isSignalLost = useIsSignalLost();
  const total = trip && findTotalToExit(trip, position, sections);
  if (!trip || !total?.minutes || isSignalLost) {
    return undefined;
  }
  const isExitClosed = getEventsOnTrip(events, trip).some(
    event => isBlockingClosure(event) && event.scope === 'exit',
  );
  if (total.hasClosedSection || isExitClosed) {
    return undefined;
  }
  const prefix = total.hasStaleSection ? '~' : '';
  return {
    caption: t('common.to', { destination: trip.exit }),
    headline: `${prefix}${total.minutes} ${t('common.minutesUnit')}`,
  };
}

interface DestinationSummaryProps {
  road: Road;
  position: RoadPosition;
  isCompact: boolean;
}

/** The minutes to the commute's exit, or else where the followed route leads. */
export function DestinationSummary({
  road,
  position,
  isCompact,
}: DestinationSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { caption, headline } = useTimeToExit(position) ?? {
    caption: t('driving.towards'),
    headline: getDestination(road, position.route),
  };
  const largeSize = isCompact ? hudSizes.heading : hudSizes.value;

  return (
    <>
      <HudText size={hudSizes.body} weight="regular" color={colors.textSecondary} numberOfLines={2}>
        {caption}
      </HudText>
      <HudText
        role="heading"
        size={headline.length > MAX_LARGE_HEADLINE_LENGTH ? hudSizes.subtitle : largeSize}
        weight="bold"
        numberOfLines={2}
      >
        {headline}
      </HudText>
    </>
  );
}
