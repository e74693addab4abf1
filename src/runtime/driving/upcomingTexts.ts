import { describeEventAhead } from '../../domain/alerts/alertLabels';
import { isOnCarriageway } from '../../domain/alerts/hazardGroups';
import { getCurrentEvents } from '../../domain/alerts/roadData';
import { getActiveCheckpoints } from '../../domain/checkpoints';
import { getEventsAhead } from '../../domain/events';
import { getPointsAhead } from '../../domain/road/position';
import { METRES_PER_KM } from '../../shared/constants/units';
import { selectLanguage } from '../../shared/types/language';
import { getEventAdvice } from '../../shared/utils/eventTexts';
import { createFormatter } from '../../shared/utils/formatter';
import type { AppStore } from '../../store/appStore';
import { getPossibleServerTimesMs } from '../../store/serverClockStore';
import { roundToStep } from './alertTexts';
import { getRoadSources } from './cachedRoadData';

/** Coarse steps keep the texts unchanged for several fixes. */
const METRES_STEP_M = 100;
const KILOMETRES_STEP_M = 500;

interface UpcomingTexts {
  title: string;
  body: string;
}

/** The next checkpoint or hazard on the followed route, or null. Null never means a clear road. */
export function getUpcomingTexts(store: AppStore): UpcomingTexts | null {
  const { position, signal } = store.tracking.getState();
  if (!position || signal === 'lost') {
    return null;
  }
  const { t, language } = store.i18n;
  const { mobileAlerts, hazardAlerts } = store.settings.getState();
  const sources = getRoadSources(store);
  const formatter = createFormatter(selectLanguage([language]), t);

  function formatDistance(distanceM: number): string {
    const stepM = distanceM < METRES_PER_KM ? METRES_STEP_M : KILOMETRES_STEP_M;
    const distance = formatter.formatDistance(roundToStep(distanceM, stepM));
    return signal === 'measured' ? distance : t('alerts.approximate', { distance });
  }

  const serverTimesMs = getPossibleServerTimesMs(store.serverClock.getState(), Date.now());
  const checkpoints = getActiveCheckpoints(sources.checkpoints, serverTimesMs).filter(
    checkpoint => mobileAlerts || checkpoint.kind !== 'mobile',
  );
  const hazards = getCurrentEvents(sources)
    .filter(received => hazardAlerts && isOnCarriageway(received))
    .map(({ event }) => event);
  const [checkpoint] = getPointsAhead(checkpoints, position);
  const hazard = getEventsAhead(hazards, position).find(({ distanceM }) => distanceM > 0);

  if (hazard && hazard.distanceM < (checkpoint?.distanceM ?? Infinity)) {
    const { item: event, distanceM } = hazard;
    const title = describeEventAhead({ event, distanceM }, t, formatDistance);
    return { title, body: getEventAdvice(event, t) };
  }
  if (!checkpoint) {
    return null;
  }
  const subject = t(`common.checkpointKind.${checkpoint.item.kind}`);
  return {
    title: t('alerts.subjectIn', { subject, distance: formatDistance(checkpoint.distanceM) }),
    body: t('notifications.limit', { limit: checkpoint.item.limitKmh }),
  };
}
