import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';

export function MenuButton({isFloating}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="menu"
      label={t('common.menu.open')}
      isFloating={isFloating}
      onPress={navigation.openDrawer}
    />
  );
}
