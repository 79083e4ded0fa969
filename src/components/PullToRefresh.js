import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {colors} from '../theme';

/** A `refreshControl` that spins for the user's own pull only, not for background refreshes. */
export function PullToRefresh({onRefresh, ...controlProps}) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  // On Android, ScrollView passes itself as this control's children.
  return (
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
