import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {colors} from '../../theme';

export function MissingRecord() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="file-question-outline"
      color={colors.textMuted}
      title={t('errors.not-found')}
      actionLabel={t('common.close')}
      onAction={navigation.goBack}
    />
  );
}
