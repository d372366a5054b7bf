import { getErrorCode } from '../../api/HostError';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { ScrollContent } from '../../components/ScrollContent';

const EXPLANATIONS: Record<string, { icon: IconName; title: string; message: string }> = {
  file_not_found: {
    icon: 'help-outline',
    title: 'This file isn’t there',
    message: 'It may have been moved or deleted, or it links to a file that was.',
  },
  file_too_large: {
    icon: 'barbell-outline',
    title: 'Too large to open',
    message: 'Text opens up to 10 MB. PDFs, images and notebooks open up to 20 MB.',
  },
  permission_denied: {
    icon: 'lock-closed-outline',
    title: 'No permission',
    message: 'Your account on the computer isn’t allowed to read this.',
  },
  not_a_regular_file: {
    icon: 'swap-horizontal-outline',
    title: 'Not a regular file',
    message: 'This is a pipe, a socket or a device, so it has no content to show.',
  },
  path_outside_project: {
    icon: 'shield-outline',
    title: 'Outside the project',
    message: 'This leads out of the project’s folder, and Moggy opens only what is inside it.',
  },
  path_in_git_directory: {
    icon: 'shield-outline',
    title: 'Inside .git',
    message: 'Moggy doesn’t open git’s own files.',
  },
};

export function FileErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const explanation = EXPLANATIONS[getErrorCode(error) ?? ''];
  return (
    <ScrollContent>
      {explanation ? (
        <EmptyState {...explanation} action={{ label: 'Try again', onPress: onRetry }} />
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
    </ScrollContent>
  );
}
