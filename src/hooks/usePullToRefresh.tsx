import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useSession } from '../session/SessionContext';
import { usePalette } from '../theme/useTheme';

/** Returns a list's `refreshControl`. A pull also retries a dropped connection at once. */
export function usePullToRefresh(
  refetch: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { connection } = useSession();
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    connection.checkNow();
    refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={palette.mutedText}
      colors={[palette.text]}
      progressBackgroundColor={palette.surface}
    />
  );
}
