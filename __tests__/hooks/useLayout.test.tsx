import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useFooterOffset } from '../../src/hooks/useLayout';

// Android's three navigation buttons fill their inset. The home bar of iOS is 13 points high.
const SYSTEM_BAR = Platform.select({
  android: { inset: 48, height: 48 },
  default: { inset: 34, height: 13 },
});

function InsetProvider({ children }: { children: ReactNode }) {
  const insets = { top: 0, right: 0, left: 0, bottom: SYSTEM_BAR.inset };
  return <SafeAreaInsetsContext.Provider value={insets}>{children}</SafeAreaInsetsContext.Provider>;
}

test('the footer stays above the system’s navigation bar', () => {
  const { result } = renderHook(useFooterOffset, { wrapper: InsetProvider });

  expect(result.current).toBeGreaterThan(SYSTEM_BAR.height);
});
