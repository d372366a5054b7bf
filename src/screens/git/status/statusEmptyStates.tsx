import { CommandSnippet } from '../../../components/CommandSnippet';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';

export function CleanState() {
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title="Nothing to commit"
      message="Files appear here as soon as you or an agent change them."
    />
  );
}

export function NoDiffState() {
  return (
    <EmptyState
      icon="git-compare-outline"
      title="No changes to review"
      message="Earlier changes are under History."
    />
  );
}

export function NoRepositoryState({ onRetry }: { onRetry(): void }) {
  return (
    <ScrollContent>
      <EmptyState
        icon="git-branch-outline"
        title="Not a git repository"
        message="To review and commit changes here, run this in the project’s folder."
        action={{ label: 'Check again', onPress: onRetry }}
      >
        <CommandSnippet command="git init" />
      </EmptyState>
    </ScrollContent>
  );
}
