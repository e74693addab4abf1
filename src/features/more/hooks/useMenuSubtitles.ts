import { useTranslation } from 'react-i18next';

import { getEventsOnTrip, isBlockingClosure } from '../../../domain/commute';
import { getLowestPrices, PRICE_FRACTION_DIGITS } from '../../../domain/fuelPrices';
import { useCommute } from '../../../hooks/useCommute';
import { useActiveEvents, useStaticDataQuery } from '../../../hooks/useRoadData';
import { useServerNowMs } from '../../../hooks/useServerNowMs';
import { isTotalEstimated } from '../../../shared/components/TravelTotalParts';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { formatRoute } from '../../../shared/utils/formatRoute';

/** The commute, with its time unless that is unknown or estimated, or a closure blocks the trip. */
export function useTravelTimesSubtitle(): string {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatter();
  const commute = useCommute();
  const events = useActiveEvents();

  if (commute.status !== 'ready') {
    return t('more.travelTimesSubtitle');
  }
  const route = formatRoute(commute.entry, commute.exit);
  const { minutes } = commute.total;
  const isBlocked = getEventsOnTrip(events, commute).some(isBlockingClosure);
  if (minutes === null || isTotalEstimated(commute.total) || isBlocked) {
    return route;
  }
  return `${route}, ${formatMinutes(minutes)}\u00a0${t('common.minutesUnit')}`;
}

/** The lowest petrol price that is not outdated. */
export function useServiceAreasSubtitle(): string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const serviceAreas = useStaticDataQuery().data?.serviceAreas ?? [];
  const { petrol } = getLowestPrices(serviceAreas, useServerNowMs());

  return petrol === undefined
    ? t('serviceAreas.fuelPrices')
    : t('more.petrolFrom', { price: formatNumber(petrol, PRICE_FRACTION_DIGITS) });
}
