import { ErrorState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton, type SkeletonProps } from '../../components/Skeleton';

type LoadingStateProps = Pick<SkeletonProps, 'variant'> & { error: unknown; onRetry(): void };

/** Stands in for a list until its query has data: a skeleton, or the query's error. */
export function LoadingState({ variant = 'group', error, onRetry }: LoadingStateProps) {
  return (
    <ScrollContent>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <Skeleton variant={variant} itemCount={4} lineWidths={['65%', '40%']} />
      )}
    </ScrollContent>
  );
}
