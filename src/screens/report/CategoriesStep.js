import {MAX_COMMENT_LENGTH} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {CategoryGrid} from '../../components/CategoryGrid';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StepIntro} from '../../components/StepIntro';
import {TextField} from '../../components/TextField';
import {useCategories} from '../../hooks/useCategories';
import {PhotoStrip} from './PhotoStrip';

export function CategoriesStep({
  header,
  notice,
  draft,
  photoPicker,
  onChange,
  onNext,
}) {
  const {t} = useTranslation();
  const {categories} = useCategories();

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common.next')}
          isDisabled={draft.categoryIds.length === 0}
          isLoading={photoPicker.isPending}
          onPress={onNext}
        />
      }>
      <ScrollContent>
        {notice}
        <StepIntro
          title={t('report.categories.title')}
          description={t('report.categories.help')}
        />
        <PhotoStrip
          fileNames={draft.photoFileNames}
          photoPicker={photoPicker}
          onPhotoPress={() => onChange({step: 'photos'})}
        />
        {categories.length === 0 && (
          <Banner
            icon="cloud-download-outline"
            message={t('report.categories.none')}
          />
        )}
        <CategoryGrid
          value={draft.categoryIds}
          onChange={categoryIds => onChange({categoryIds})}
        />
        <TextField
          label={t('report.categories.comment')}
          value={draft.comment}
          onChangeText={comment => onChange({comment})}
          maxLength={MAX_COMMENT_LENGTH}
          multiline
        />
      </ScrollContent>
    </Screen>
  );
}
