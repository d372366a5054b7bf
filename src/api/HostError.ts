/** A failed request. It is a plain object, because Redux stores it. */
export type HostError = {
  /** The host's error code, or "unreachable", "cancelled" or "unexpected". */
  code: string;
  message: string;
  status?: number;
};

export const UNREACHABLE_ERROR: HostError = {
  code: 'unreachable',
  message:
    'Your computer didn’t answer. It may be asleep or have its lid closed, or this device may be off your private network.',
};

export const UNEXPECTED_ERROR: HostError = {
  code: 'unexpected',
  message: 'Something went wrong on your computer. Run “moggy doctor” there to check it.',
};

const USER_MESSAGES: Record<string, string> = {
  card_stale: 'Card changed, review again',
  invalid_transition: 'Card changed, review again',
  card_not_found: 'This card was deleted.',
  project_not_found: 'This project was removed from your computer.',
  diff_stale: 'This file changed, review it again',
  file_not_changed: 'The changes moved on, review them again',
  commit_in_progress: 'A commit is still running its hooks. Try again when it ends.',
  commit_not_found: 'This commit is no longer in the repository.',
  snapshot_not_found: 'These changes are no longer on your computer.',
  not_a_repository: 'This project isn’t in a git repository.',
  git_locked:
    'Another git command is running. If none is, delete .git/index.lock on your computer.',
  git_missing: 'Git isn’t installed on your computer. Install it, then restart Moggy there.',
  git_timeout: 'Git took too long to answer. Try again.',
};

export function isHostError(error: unknown): error is HostError {
  return typeof error === 'object' && error !== null && 'code' in error && 'message' in error;
}

export function getErrorCode(error: unknown): string | undefined {
  return isHostError(error) ? error.code : undefined;
}

/** Returns the sentence that the user reads for `error`. */
export function describeError(error: unknown): string {
  return isHostError(error)
    ? (USER_MESSAGES[error.code] ?? error.message)
    : UNEXPECTED_ERROR.message;
}
