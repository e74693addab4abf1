import dayjs from 'dayjs';

const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 5;

/** The word for the day of `timeMs`, if it has one. The coming night lasts past midnight. */
export function findRelativeDay(
  timeMs: number,
  nowMs: number,
): 'today' | 'tonight' | 'tomorrow' | undefined {
  const time = dayjs(timeMs);
  const isBeforeDawn = time.hour() < NIGHT_END_HOUR;
  if (time.isSame(nowMs, 'day')) {
    return time.hour() >= NIGHT_START_HOUR || (isBeforeDawn && timeMs > nowMs)
      ? 'tonight'
      : 'today';
  }
  if (time.subtract(1, 'day').isSame(nowMs, 'day')) {
    // After midnight, "tonight at 01:00" would be read as the night in progress.
    return isBeforeDawn && dayjs(nowMs).hour() >= NIGHT_END_HOUR ? 'tonight' : 'tomorrow';
  }
  return undefined;
}
