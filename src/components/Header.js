import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {MenuButton} from './MenuButton';

function NavigationButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (navigation.openDrawer) {
    return <MenuButton />;
  }
  return (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}

/** `start` replaces the menu or back button; titleStart sits between that and the title. */
export function Header({title, start = <NavigationButton />, titleStart, end}) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, {marginTop: insets.top}]}>
      {start}
      {titleStart}
      <AppText
        variant="heading"
        role="heading"
        numberOfLines={2}
        style={styles.title}>
        {title}
      </AppText>
      {end}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  title: {flex: 1, minWidth: 0},
});
