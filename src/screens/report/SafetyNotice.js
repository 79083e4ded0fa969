import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {colors} from '../../theme';

export function SafetyNotice({onConfirm}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      title={t('report.cleanup.title')}
      footer={
        <>
          <Button
            label={t('report.safety.leave')}
            onPress={navigation.goBack}
          />
          <Button
            variant="neutral"
            label={t('report.safety.confirm')}
            onPress={onConfirm}
          />
        </>
      }>
      <EmptyState
        icon="biohazard"
        color={colors.warning}
        title={t('report.safety.title')}
        message={t('report.safety.message')}
      />
    </Screen>
  );
}
