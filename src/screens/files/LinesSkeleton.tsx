import { Skeleton } from '../../components/Skeleton';

/** The loading state of a list of names and of a file's text. */
export function LinesSkeleton() {
  return (
    <Skeleton variant="plain" itemCount={2} lineWidths={['40%', '65%', '55%', '30%', '70%']} />
  );
}
