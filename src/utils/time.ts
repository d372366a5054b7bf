import dayjs from 'dayjs';

/** Returns a short age such as "4 min", "3 h", "yesterday" or "12 Jan". */
export function formatAge(time: string | number, now: number): string {
  const minuteCount = dayjs(now).diff(time, 'minute');
  if (minuteCount < 1) {
    return 'just now';
  }
  if (minuteCount < 60) {
    return `${minuteCount} min`;
  }
  if (minuteCount < 24 * 60) {
    return `${Math.floor(minuteCount / 60)} h`;
  }
  return dayjs(now).subtract(1, 'day').isSame(time, 'day') ? 'yesterday' : formatDate(time, now);
}

export function formatDate(time: string | number, now: number): string {
  return dayjs(time).format(dayjs(now).isSame(time, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** Returns the time of day, preceded by the date unless it is today. */
export function formatTime(time: string | number, now: number): string {
  const timeOfDay = dayjs(time).format('H:mm');
  return dayjs(now).isSame(time, 'day') ? timeOfDay : `${formatDate(time, now)}, ${timeOfDay}`;
}
