import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOffline } from '../state/connectionStore';
import { colorTokens } from '../theme';

/** Pull to refresh. The indicator shows for the user's gesture only, not for background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useIsOffline();
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      tintColor={colorTokens.accent}
      colors={[colorTokens.accent]}
      progressBackgroundColor={colorTokens.raised}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
