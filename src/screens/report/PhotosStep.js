import {MAX_REPORT_PHOTO_COUNT} from '@tidypin/domain';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {Button} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {StepIntro} from '../../components/StepIntro';
import {discardPhoto} from '../../store/queue';
import {PhotoEditor} from './PhotoEditor';

export function PhotosStep({
  header,
  notice,
  draft: {photoFileNames},
  photoPicker,
  onChange,
  onNext,
}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();

  function removePhoto(fileName) {
    dispatch(discardPhoto(fileName));
    onChange({
      photoFileNames: photoFileNames.filter(
        otherFileName => otherFileName !== fileName,
      ),
    });
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('common.next')}
          isDisabled={photoFileNames.length === 0}
          onPress={onNext}
        />
      }>
      <ScrollContent>
        {notice}
        <StepIntro
          title={t('report.photos.title')}
          description={t('report.photos.help')}
        />
        <PhotoEditor
          fileNames={photoFileNames}
          maxCount={MAX_REPORT_PHOTO_COUNT}
          photoPicker={photoPicker}
          onRemove={removePhoto}
        />
      </ScrollContent>
    </Screen>
  );
}
