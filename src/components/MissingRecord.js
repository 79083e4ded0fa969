import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {colors} from '../theme';
import {EmptyState} from './EmptyState';

export function MissingRecord({icon = 'file-question-outline', title}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={icon}
      color={colors.textMuted}
      title={title ?? t('errors.not-found')}
      actionLabel={t('common.close')}
      onAction={navigation.goBack}
    />
  );
}
