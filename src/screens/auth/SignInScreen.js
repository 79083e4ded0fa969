import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {ActionBanner} from '../../components/ActionBanner';
import {Button} from '../../components/Button';
import {FormTextField} from '../../components/FormTextField';
import {Screen} from '../../components/Screen';
import {TextButton} from '../../components/TextButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useSignInMutation} from '../../store/accountsApi';
import {colors, radii, spacing} from '../../theme';
import {getRequiredRules} from '../../utils/validationRules';
import {EmailField} from './EmailField';
import {SignInHero} from './SignInHero';

export function SignInScreen({navigation}) {
  const {t} = useTranslation();
  const bottomInset = useBottomInset();
  const {control, handleSubmit, setFocus, getValues} = useForm({
    defaultValues: {email: '', password: ''},
  });
  const [signIn] = useSignInMutation();
  const action = useAsyncAction(credentials => signIn(credentials).unwrap());
  const submitForm = handleSubmit(action.run);

  return (
    <Screen header={null}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        <SignInHero />
        <View style={[styles.form, {paddingBottom: bottomInset + spacing.md}]}>
          <EmailField
            control={control}
            onSubmitEditing={() => setFocus('password')}
          />
          <FormTextField
            control={control}
            name="password"
            label={t('auth.password')}
            rules={getRequiredRules(t)}
            isPassword
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
          <ActionBanner action={action} />
          <TextButton
            label={t('auth.forgotPassword')}
            onPress={() =>
              navigation.navigate('ResetPassword', {email: getValues('email')})
            }
            style={styles.resetButton}
          />
          <Button
            label={t('auth.signIn')}
            isLoading={action.isPending}
            onPress={submitForm}
          />
          <Button
            variant="secondary"
            label={t('auth.createAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  form: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  resetButton: {alignSelf: 'flex-end', marginVertical: -spacing.sm},
});
