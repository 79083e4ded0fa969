import {useNavigation} from '@react-navigation/native';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CheckboxRow} from '../../components/CheckboxRow';
import {FieldMessage} from '../../components/FieldMessage';
import {FocusableField} from '../../components/FocusableField';
import {RowGroup} from '../../components/RowGroup';
import {TextButton} from '../../components/TextButton';
import {spacing} from '../../theme';

const DOCUMENT_NAMES = ['privacy', 'terms'];

export function ConsentField({control}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {field, fieldState} = useController({
    control,
    name: 'hasConsented',
    rules: {required: t('auth.consentRequired')},
  });

  return (
    <FocusableField ref={field.ref}>
      <RowGroup>
        <CheckboxRow
          title={t('auth.consent')}
          value={field.value}
          onChange={field.onChange}
        />
        <View style={styles.links}>
          {DOCUMENT_NAMES.map(documentName => (
            <TextButton
              key={documentName}
              role="link"
              label={t(`legal.${documentName}.title`)}
              onPress={() =>
                navigation.navigate('LegalDocument', {documentName})
              }
            />
          ))}
        </View>
      </RowGroup>
      <FieldMessage error={fieldState.error?.message} />
    </FocusableField>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
});
