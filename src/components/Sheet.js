import {useContext, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {colors, radii, spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {SheetCountContext} from './SheetHost';
import {Touchable} from './Touchable';

/**
 * A modal bottom sheet whose children scroll. With isFullHeight they fill it and scroll themselves.
 * The children render outside the screen, so they cannot use its route or focus hooks.
 */
export function Sheet({
  isVisible,
  title,
  onDismiss,
  isFullHeight,
  footer,
  children,
}) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  useAnnouncement(isVisible && title);

  const setSheetCount = useContext(SheetCountContext);
  useLayoutEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    // KeyboardAvoidingView does not notice a keyboard that was open before it mounted.
    Keyboard.dismiss();
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [isVisible, setSheetCount]);

  if (!isVisible) {
    return null;
  }
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.modal}
        contentContainerStyle={styles.surface}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}>
          <Touchable
            aria-hidden
            label={t('common.dismiss')}
            onPress={() => onDismiss()}
            style={[{marginTop: insets.top}, !isFullHeight && styles.backdrop]}
          />
          <View
            role="dialog"
            aria-label={title}
            style={[
              styles.sheet,
              isFullHeight && styles.fill,
              {paddingBottom: insets.bottom},
            ]}>
            <View style={styles.header}>
              <AppText variant="heading" role="heading" style={styles.fill}>
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t('common.close')}
                onPress={onDismiss}
              />
            </View>
            {isFullHeight ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.content}>{footer}</View>}
          </View>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: {marginTop: 0, marginBottom: 0},
  // On iOS, Paper stretches the inner layer of its Surface only for a height, not for a flex.
  surface: {height: '100%'},
  fill: {flex: 1},
  backdrop: {flexGrow: 1},
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingStart: spacing.lg,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
