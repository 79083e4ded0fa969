import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectUnreadTotal} from '../store/chatSlice';
import {joinDetails} from '../utils/joinDetails';
import {IconButton} from './IconButton';

export function MenuButton({isFloating}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unreadTotal = useSelector(selectUnreadTotal);

  return (
    <IconButton
      icon="menu"
      label={joinDetails(
        t('common.menu.open'),
        unreadTotal > 0 && t('common.menu.unreadTotal', {total: unreadTotal}),
      )}
      badgeCount={unreadTotal}
      isFloating={isFloating}
      onPress={navigation.openDrawer}
    />
  );
}
