import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {BottomInsetContext} from '../hooks/useBottomInset';
import {
  colors,
  floatingShadow,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  textVariants,
} from '../theme';

const CAPTION_PADDING = 2;

/** Floats the "Trash found" button over a screen, and provides the bottom inset for its lists. */
export function CaptureLayout({children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, spacing.sm);
  const {fontScale} = useWindowDimensions();
  const captionHeight =
    textVariants.caption.lineHeight * Math.min(fontScale, MAX_FONT_SCALE) +
    2 * CAPTION_PADDING;

  return (
    <View style={styles.container}>
      <BottomInsetContext
        value={bottom + sizes.captureButton + spacing.xs + captionHeight}>
        {children}
      </BottomInsetContext>
      <Pressable
        role="button"
        aria-label={t('common.trashFound')}
        onPress={() => navigation.navigate('TrashFound')}
        style={({pressed}) => [
          styles.button,
          {bottom},
          pressed && styles.pressed,
        ]}>
        <View style={styles.disc}>
          <View style={styles.ring}>
            <Icon name="camera-plus" size={32} color={colors.onPrimary} />
          </View>
        </View>
        <View style={styles.caption}>
          <AppText variant="caption" weight="semibold" color={colors.heading}>
            {t('common.trashFound')}
          </AppText>
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  button: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.xs,
  },
  pressed: {transform: [{scale: 0.94}]},
  disc: {
    ...floatingShadow,
    width: sizes.captureButton,
    height: sizes.captureButton,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colors.heading,
  },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2.5,
    borderColor: colors.primary,
  },
  caption: {
    paddingHorizontal: spacing.sm,
    paddingVertical: CAPTION_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});
