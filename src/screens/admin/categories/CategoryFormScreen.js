import {LANGUAGES} from '@tidypin/domain';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {RowGroup} from '../../../components/RowGroup';
import {SwitchRow} from '../../../components/SwitchRow';
import {useCategories} from '../../../hooks/useCategories';
import {useSaveCategoryMutation} from '../../../store/adminApi';
import {categoryPalette, colors} from '../../../theme';
import {FormScreen} from '../FormScreen';
import {AppearanceFields} from './AppearanceFields';
import {ArchiveButton} from './ArchiveButton';
import {CategoryPreview} from './CategoryPreview';
import {LabelFields} from './LabelFields';

const NEW_CATEGORY = {
  labels: Object.fromEntries(LANGUAGES.map(language => [language, ''])),
  color: categoryPalette.mint,
  icon: 'trash-can',
  hazardous: false,
};

export function CategoryFormScreen({route}) {
  const {t} = useTranslation();
  const {categories} = useCategories();
  const category = categories.find(({id}) => id === route.params?.categoryId);
  const {labels, color, icon, hazardous} = category ?? NEW_CATEGORY;
  const form = useForm({defaultValues: {labels, color, icon, hazardous}});
  const {field: hazardousField} = useController({
    control: form.control,
    name: 'hazardous',
  });
  const [saveCategory] = useSaveCategoryMutation();

  return (
    <FormScreen
      title={category ? t('admin.categories.edit') : t('admin.categories.new')}
      form={form}
      onSave={values =>
        saveCategory({...values, categoryId: category?.id}).unwrap()
      }>
      <CategoryPreview control={form.control} />
      <AppearanceFields control={form.control} />
      <RowGroup>
        <SwitchRow
          icon="biohazard"
          iconColor={colors.error}
          title={t('admin.categories.hazardous')}
          description={t('admin.categories.hazardousHelp')}
          value={hazardousField.value}
          onChange={hazardousField.onChange}
        />
      </RowGroup>
      <LabelFields form={form} isNew={!category} />
      {category && (
        <ArchiveButton key={category.isArchived} category={category} />
      )}
    </FormScreen>
  );
}
