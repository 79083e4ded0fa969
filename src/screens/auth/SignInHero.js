import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {LanguageSheet} from '../../components/LanguageSheet';
import {Touchable} from '../../components/Touchable';
import {LANGUAGE_NAMES} from '../../i18n/languages';
import {colors, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/joinDetails';
import {Logo} from './Logo';
import {StreetBackdrop} from './StreetBackdrop';

export function SignInHero() {
  const {t, i18n} = useTranslation();
  const insets = useSafeAreaInsets();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const languageName = LANGUAGE_NAMES[i18n.language];

  return (
    <View style={[styles.hero, {paddingTop: insets.top + spacing.xs}]}>
      <StreetBackdrop />
      <Touchable
        label={joinDetails(t('common.language'), languageName)}
        onPress={() => setIsSheetVisible(true)}
        style={styles.languageButton}>
        <View style={styles.languagePill}>
          <Icon name="translate" size={16} />
          <AppText variant="caption" weight="semibold">
            {languageName}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.brand}>
        <Logo />
        <AppText variant="display" role="heading">
          {t('common.appName')}
        </AppText>
        <AppText variant="input" isCentered>
          {t('auth.tagline')}
        </AppText>
      </View>
      <LanguageSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: radii.sheet + spacing.xl,
  },
  languageButton: {alignSelf: 'flex-end', justifyContent: 'center'},
  languagePill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
