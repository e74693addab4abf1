import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../shared/hooks/useFormatter';
import { useNowMs } from '../../../shared/hooks/useNowMs';
import type { StoredRescue } from '../../../store/rescueStore';

/** "Request 41, sent today at 08:03" */
export function useRescueReference({ number, requestedAtMs }: StoredRescue): string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const isToday = dayjs(requestedAtMs).isSame(useNowMs(), 'day');
  const day = isToday
    ? t('rescue.reference.today')
    : t('rescue.reference.date', { date: formatDate(requestedAtMs) });
  const time = formatTime(requestedAtMs);
  return number === null
    ? t('rescue.reference.unnumbered', { day, time })
    : t('rescue.reference.numbered', { number, day, time });
}
