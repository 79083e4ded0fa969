import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../components/AppText';
import {Icon} from '../components/Icon';
import {BottomInsetContext} from '../hooks/useBottomInset';
import {colors, floatingShadow, radii, sizes, spacing} from '../theme';

const CAPTION_HEIGHT = 24;

/** Floats the "Trash found" button over a screen, and provides the bottom inset for its lists. */
export function CaptureLayout({children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, spacing.sm);

  return (
    <View style={styles.container}>
      <BottomInsetContext value={bottom + sizes.captureButton + CAPTION_HEIGHT}>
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
          <AppText
            variant="caption"
            weight="semibold"
            color={colors.heading}
            maxFontSizeMultiplier={1.3}>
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
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.overlay,
  },
});
