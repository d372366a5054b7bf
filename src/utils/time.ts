import dayjs from 'dayjs';

/** Returns a short age such as "4 min", "3 h", "yesterday" or "12 Jan". It never wraps. */
export function formatAge(time: string | number, now: number): string {
  const minuteCount = dayjs(now).diff(time, 'minute');
  if (minuteCount < 1) {
    return 'just\u00a0now';
  }
  if (minuteCount < 60) {
    return `${minuteCount}\u00a0min`;
  }
  if (minuteCount < 24 * 60) {
    return `${Math.floor(minuteCount / 60)}\u00a0h`;
  }
  return dayjs(now).subtract(1, 'day').isSame(time, 'day') ? 'yesterday' : formatDate(time, now);
}

export function formatDate(time: string | number, now: number): string {
  return dayjs(time).format(
    dayjs(now).isSame(time, 'year') ? 'D\u00a0MMM' : 'D\u00a0MMM\u00a0YYYY',
  );
}

/** Returns the time of day, preceded by the date unless it is today. */
export function formatTime(time: string | number, now: number): string {
  const timeOfDay = dayjs(time).format('H:mm');
  return dayjs(now).isSame(time, 'day') ? timeOfDay : `${formatDate(time, now)}, ${timeOfDay}`;
}
