import {useEffect} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {Card} from '../../../components/Card';
import {FieldMessage} from '../../../components/FieldMessage';
import {FocusableField} from '../../../components/FocusableField';
import {IconTile} from '../../../components/IconTile';
import {SponsorLogo} from '../../../components/SponsorLogo';
import {SubmitButton} from '../../../components/SubmitButton';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../hooks/useServices';
import {discardPhoto, importPhoto} from '../../../store/queue';
import {colors, spacing} from '../../../theme';

const LOGO_SIZE = 120;

/** Sets the field logoFileName to a picked image. storedUrl is the logo that it would replace. */
export function LogoField({control, storedUrl}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {imagePicker, fileSystem} = useServices();
  const {field, fieldState} = useController({
    control,
    name: 'logoFileName',
    rules: {required: !storedUrl && t('common.validation.required')},
  });
  const fileName = field.value;
  const uri = fileName ? fileSystem.getPhotoUri(fileName) : storedUrl;

  // The local copy is deleted when another replaces it or the form closes.
  useEffect(
    () => () => {
      if (fileName) {
        dispatch(discardPhoto(fileName));
      }
    },
    [dispatch, fileName],
  );

  const action = useAsyncAction(async () => {
    const [sourceUri] = await imagePicker.pickPhotos(1);
    if (sourceUri) {
      field.onChange(await dispatch(importPhoto(sourceUri)));
    }
  });

  return (
    <FocusableField ref={field.ref}>
      <Card>
        <View style={styles.preview}>
          {uri ? (
            <SponsorLogo uri={uri} size={LOGO_SIZE} />
          ) : (
            <IconTile
              icon="image-plus-outline"
              color={colors.textMuted}
              size={LOGO_SIZE}
            />
          )}
        </View>
        <SubmitButton
          action={action}
          variant="secondary"
          icon="image-multiple-outline"
          label={
            uri
              ? t('admin.sponsors.replaceLogo')
              : t('admin.sponsors.chooseLogo')
          }
        />
      </Card>
      <FieldMessage
        error={fieldState.error?.message}
        hint={t('admin.sponsors.logoHint')}
      />
    </FocusableField>
  );
}

const styles = StyleSheet.create({
  preview: {alignItems: 'center', paddingVertical: spacing.sm},
});
