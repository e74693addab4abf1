import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useServerNowMs } from '../../../hooks/useServerNowMs';
import type { TrafficEvent } from '../../../shared/api/types';
import { DAY_MS } from '../../../shared/constants/units';
import { useFormatter } from '../../../shared/hooks/useFormatter';
import { findRelativeDay } from '../utils/relativeDay';

interface EventTimeLabels {
  /** "since 08:03" */
  formatSince: (event: TrafficEvent) => string;
  /** "Until 12:00". Undefined for an event without an end. */
  formatUntil: (event: TrafficEvent) => string | undefined;
  /** "tonight", or "Mon 18 Jan" */
  formatStartDay: (event: TrafficEvent) => string;
  /** "22:00–06:00" */
  formatPeriod: (event: TrafficEvent) => string;
}

export function useEventTimeLabels(): EventTimeLabels {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatTime, formatTimeOrDate } = useFormatter();
  const nowMs = useServerNowMs();

  function formatStartDay({ startedAt }: TrafficEvent): string {
    const relativeDay = findRelativeDay(Date.parse(startedAt), nowMs);
    return relativeDay ? t(`events.day.${relativeDay}`) : formatDate(startedAt, 'ddd D MMM');
  }

  function formatPeriod({ startedAt, endsAt }: TrafficEvent): string {
    const start = formatTime(startedAt);
    if (endsAt === null) {
      return t('events.from', { time: start });
    }
    return dayjs(endsAt).diff(startedAt) < DAY_MS
      ? `${start}–${formatTime(endsAt)}`
      : `${start} – ${formatDateTime(endsAt, nowMs)}`;
  }

  return {
    formatSince: ({ startedAt }) => t('events.since', { time: formatTimeOrDate(startedAt, nowMs) }),
    formatUntil: ({ endsAt }) =>
      endsAt === null ? undefined : t('events.until', { time: formatDateTime(endsAt, nowMs) }),
    formatStartDay,
    formatPeriod,
  };
}
