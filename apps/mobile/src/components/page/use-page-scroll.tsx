import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { refreshEverything } from '@/features/account/application/account-store';
import { DOCK_CLEARANCE } from '@/navigation/Dock';
import { isDocked } from '@/navigation/routes';
import { SPACE } from '@/theme/metrics';
import { usePalette } from '@/theme/palette';

/** What every page's scrolling part shares: padding that clears the dock, and pull to refresh. */
export function usePageScroll(gap: number): ScrollViewProps {
  const { accentFill } = usePalette();
  const docked = isDocked(useRoute().name);
  const paddingBottom = useSafeAreaInsets().bottom + (docked ? DOCK_CLEARANCE : SPACE.page);
  const [refreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void refreshEverything().then(() => setRefreshing(false));
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { gap, paddingHorizontal: SPACE.page, paddingTop: SPACE.xs, paddingBottom },
    refreshControl: (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={accentFill}
        colors={[accentFill]}
      />
    ),
  };
}
