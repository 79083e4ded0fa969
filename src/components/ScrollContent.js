import {ScrollView, StyleSheet} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {useFocusedInputScroll} from '../hooks/useFocusedInputScroll';
import {spacing} from '../theme';
import {PullToRefresh} from './PullToRefresh';

/** A screen's scrolling body, with the gutter, gaps between children and bottom clearance. */
export function ScrollContent({onRefresh, ...scrollViewProps}) {
  const bottomInset = useBottomInset();
  const focusScrollProps = useFocusedInputScroll();

  return (
    <ScrollView
      {...focusScrollProps}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: bottomInset + spacing.lg},
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
