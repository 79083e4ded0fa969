import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {AppText} from '../../../components/AppText';
import {TextButton} from '../../../components/TextButton';
import {colors, radii, sizes, spacing} from '../../../theme';

const SWIPE_DISTANCE = 24;

/** A panel over the map. A swipe on its header, down if isExpanded and otherwise up, also calls onToggle. */
export function Panel({
  title,
  isBusy,
  isExpanded,
  toggleLabel,
  onToggle,
  style,
  children,
}) {
  const swipe = usePanGesture({
    enabled: Boolean(onToggle),
    runOnJS: true,
    activeOffsetY: isExpanded ? SWIPE_DISTANCE : -SWIPE_DISTANCE,
    onActivate: onToggle,
  });

  return (
    <View style={[styles.panel, style]}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <View style={[styles.handle, onToggle && styles.enabledHandle]} />
          <View style={styles.header}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
            {onToggle && <TextButton label={toggleLabel} onPress={onToggle} />}
          </View>
        </View>
      </GestureDetector>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    zIndex: 1,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.round,
  },
  enabledHandle: {backgroundColor: colors.outline},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  title: {flex: 1},
});
