import {ScrollView, StyleSheet} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {useFieldScroll} from '../hooks/useFieldScroll';
import {spacing} from '../theme';
import {ScrollToFieldContext} from './FocusableField';
import {PullToRefresh} from './PullToRefresh';

/** A screen's scrolling body, with the gutter, gaps between children and bottom clearance. */
export function ScrollContent({onRefresh, children, ...otherProps}) {
  const bottomInset = useBottomInset();
  const {scrollToField, scrollViewProps} = useFieldScroll();

  return (
    <ScrollView
      {...scrollViewProps}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: bottomInset + spacing.lg},
      ]}
      {...otherProps}>
      <ScrollToFieldContext value={scrollToField}>
        {children}
      </ScrollToFieldContext>
    </ScrollView>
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
