import Button from '../../components/buttons/Button';
import FormTextField from '../../components/inputs/FormTextField';
import SignInLayout from '../../components/signIn/SignInLayout';
import {getTranslation} from '../../logic/localization/localization';
import {useSignInPage} from './useSignInPage';

export default function SignInPage() {
  const {control, validateEmail, isExpired, isSubmitting, submit, skip} =
    useSignInPage();

  return (
    <SignInLayout
      testID="signIn"
      icon="cloud-check-outline"
      title={getTranslation(
        isExpired ? 'account.signIn.expiredTitle' : 'account.signIn.title',
      )}
      message={getTranslation(
        isExpired ? 'account.signIn.expiredMessage' : 'account.signIn.message',
      )}
      onSkip={skip}>
      <FormTextField
        testID="signIn.email"
        control={control}
        name="email"
        validate={validateEmail}
        label={getTranslation('account.signIn.emailLabel')}
        hint={getTranslation('account.signIn.emailHint')}
        isLeftToRight
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Button
        testID="signIn.submit"
        label={getTranslation('account.signIn.submit')}
        isLoading={isSubmitting}
        onPress={submit}
      />
    </SignInLayout>
  );
}
