import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';

export function IncidentActions({isDisabled}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Button
      icon="plus"
      label={t('organisation.incidents.newTitle')}
      isDisabled={isDisabled}
      onPress={() => navigation.navigate('IncidentForm')}
    />
  );
}
