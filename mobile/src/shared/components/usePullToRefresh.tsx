import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { ignore } from '../problem';
import { brand, usePalette } from '../theme';

/** A failure is shown by whatever was being refreshed. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const colors = usePalette();
  const [refreshing, setRefreshing] = useState(false);

  async function pull() {
    setRefreshing(true);
    await refresh().catch(ignore);
    setRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={() => void pull()}
      tintColor={colors.primary}
      colors={[brand.fill]}
    />
  );
}
