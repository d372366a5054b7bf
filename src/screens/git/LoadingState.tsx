import { ErrorState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';

/** Stands in for a list until its query has data: a skeleton, or the query's error. */
export function LoadingState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  return (
    <ScrollContent>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <Skeleton itemCount={4} lineWidths={['65%', '40%']} />
      )}
    </ScrollContent>
  );
}
