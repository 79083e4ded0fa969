import {
  createCategoryKey,
  LANGUAGES,
  MAX_CATEGORY_LABEL_LENGTH,
} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../components/FormTextField';
import {SectionHeading} from '../../../components/SectionHeading';
import {LANGUAGE_NAMES} from '../../../i18n/languages';
import {getRequiredRules} from '../../../utils/validationRules';

export function LabelFields({form, isNew}) {
  const {t} = useTranslation();
  const requiredRules = getRequiredRules(t);
  const keyRules = {
    validate: {
      required: requiredRules.validate,
      key: label =>
        createCategoryKey(label) !== null ||
        t('admin.categories.invalidEnglishLabel'),
    },
  };

  return (
    <>
      <SectionHeading title={t('admin.categories.labels')} />
      {LANGUAGES.map((language, index) => {
        const nextLanguage = LANGUAGES[index + 1];
        return (
          <FormTextField
            key={language}
            control={form.control}
            name={`labels.${language}`}
            label={LANGUAGE_NAMES[language]}
            rules={isNew && language === 'en' ? keyRules : requiredRules}
            maxLength={MAX_CATEGORY_LABEL_LENGTH}
            autoCorrect={false}
            returnKeyType={nextLanguage ? 'next' : 'done'}
            onSubmitEditing={
              nextLanguage && (() => form.setFocus(`labels.${nextLanguage}`))
            }
          />
        );
      })}
    </>
  );
}
