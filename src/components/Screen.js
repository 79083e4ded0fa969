import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BottomInsetContext, useBottomInset} from '../hooks/useBottomInset';
import {colors, spacing} from '../theme';
import {Header} from './Header';

/** A page: a header (`header` replaces it, null removes it), a body, and a footer above the keyboard. */
export function Screen({
  title,
  headerEnd,
  header = <Header title={title} end={headerEnd} />,
  footer,
  children,
}) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  // Edge-to-edge disables adjustResize on Android 15, so both platforms need the padding.
  // The keyboard covers the home bar, so the offset takes that inset back.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}>
      {header}
      <View style={styles.body}>
        <BottomInsetContext value={footer ? 0 : bottomInset}>
          {children}
        </BottomInsetContext>
      </View>
      {footer && (
        <View
          style={[styles.footer, {paddingBottom: insets.bottom + spacing.md}]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
