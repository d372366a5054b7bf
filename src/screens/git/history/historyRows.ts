import dayjs from 'dayjs';

import type { Commit } from '../../../api/generated';
import { formatAge, formatDate } from '../../../utils/time';

export type HistoryRow = { key: string } & (
  { type: 'day'; at: string } | { type: 'commit'; commit: Commit }
);

/** Puts a heading before each run of commits from one local day, and keeps git's order. */
export function buildHistoryRows(commits: Commit[]): HistoryRow[] {
  return commits.flatMap((commit, index): HistoryRow[] => {
    const commitRow: HistoryRow = { type: 'commit', key: commit.hash, commit };
    const previousCommit = commits[index - 1];
    const isSameDay = previousCommit && dayjs(commit.at).isSame(previousCommit.at, 'day');
    return isSameDay
      ? [commitRow]
      : [{ type: 'day', key: `day:${commit.hash}`, at: commit.at }, commitRow];
  });
}

export function formatDay(time: string, now: number): string {
  if (dayjs(now).isSame(time, 'day')) {
    return 'Today';
  }
  const isYesterday = dayjs(now).subtract(1, 'day').isSame(time, 'day');
  return isYesterday ? 'Yesterday' : `${dayjs(time).format('dddd')}, ${formatDate(time, now)}`;
}

/** Returns the age of today's commit, and the time of day of one under an earlier heading. */
export function formatCommitTime(time: string, now: number): string {
  return dayjs(now).isSame(time, 'day') ? formatAge(time, now) : dayjs(time).format('H:mm');
}
