import {MAX_SPONSOR_NAME_LENGTH} from '@tidypin/domain';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {FormTextField} from '../../../components/FormTextField';
import {
  useSaveSponsorMutation,
  useUploadLogoMutation,
} from '../../../store/adminApi';
import {getRequiredRules} from '../../../utils/validationRules';
import {FormScreen} from '../FormScreen';
import {LogoField} from './LogoField';

export function SponsorFormScreen({route}) {
  const {competitionId, sponsor} = route.params;
  const {t} = useTranslation();
  const [sponsorId] = useState(() => sponsor?.id ?? createUuid());
  const form = useForm({
    defaultValues: {name: sponsor?.name ?? '', logoFileName: null},
  });
  const [uploadLogo] = useUploadLogoMutation();
  const [saveSponsor] = useSaveSponsorMutation();

  async function submitSponsor({name, logoFileName}) {
    const logoUrl = logoFileName
      ? await uploadLogo(logoFileName).unwrap()
      : sponsor.logoUrl;
    await saveSponsor({sponsorId, competitionId, name, logoUrl}).unwrap();
  }

  return (
    <FormScreen
      title={sponsor ? t('admin.sponsors.edit') : t('admin.sponsors.new')}
      form={form}
      onSave={submitSponsor}>
      <LogoField control={form.control} storedUrl={sponsor?.logoUrl} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('admin.sponsors.name')}
        rules={getRequiredRules(t)}
        maxLength={MAX_SPONSOR_NAME_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
