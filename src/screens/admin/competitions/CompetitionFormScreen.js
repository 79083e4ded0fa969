import {
  getCompetitionDays,
  getCompetitionStatus,
  MAX_COMPETITION_PRIZES_LENGTH,
  MAX_COMPETITION_RULES_LENGTH,
  MAX_COMPETITION_TITLE_LENGTH,
} from '@tidypin/domain';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {FormTextField} from '../../../components/FormTextField';
import {useSaveCompetitionMutation} from '../../../store/adminApi';
import {getRequiredRules} from '../../../utils/validationRules';
import {FormScreen} from '../FormScreen';
import {ScheduleField} from './ScheduleField';

export function CompetitionFormScreen({navigation, route}) {
  const competition = route.params?.competition;
  const {t} = useTranslation();
  // The id is chosen before the first attempt, so that a retry creates no second competition.
  const [competitionId] = useState(() => competition?.id ?? createUuid());
  const form = useForm({
    defaultValues: {
      title: competition?.title ?? '',
      days: competition ? getCompetitionDays(competition) : null,
      prizes: competition?.prizes ?? '',
      rules: competition?.rules ?? '',
    },
  });
  const [saveCompetition] = useSaveCompetitionMutation();

  // Sponsors are added on the competition's own screen.
  function openNewCompetition() {
    if (!competition) {
      navigation.navigate('AdminCompetition', {competitionId});
    }
  }

  return (
    <FormScreen
      title={
        competition ? t('admin.competitions.edit') : t('admin.competitions.new')
      }
      form={form}
      onSave={({days, ...texts}) =>
        saveCompetition({competitionId, ...days, ...texts}).unwrap()
      }
      onClosed={openNewCompetition}>
      <FormTextField
        control={form.control}
        name="title"
        label={t('admin.competitions.name')}
        rules={getRequiredRules(t)}
        maxLength={MAX_COMPETITION_TITLE_LENGTH}
        returnKeyType="done"
      />
      <ScheduleField
        control={form.control}
        status={
          competition
            ? getCompetitionStatus(competition, Date.now())
            : 'upcoming'
        }
      />
      <FormTextField
        control={form.control}
        name="prizes"
        label={t('rankings.prizes')}
        hint={t('admin.competitions.optional')}
        maxLength={MAX_COMPETITION_PRIZES_LENGTH}
        multiline
      />
      <FormTextField
        control={form.control}
        name="rules"
        label={t('rankings.rules')}
        hint={t('admin.competitions.optional')}
        maxLength={MAX_COMPETITION_RULES_LENGTH}
        multiline
      />
    </FormScreen>
  );
}
