import {useNavigation} from '@react-navigation/native';
import {useForm} from 'react-hook-form';

import {useOpenPage} from '../../components/useOpenPage';
import {selectAccountStatus} from '../../data/account/selectors';
import {useCore, useStore} from '../../data/store/context';
import {getAccountErrorText} from '../../logic/accountText';
import {isValidEmail, normalizeEmail} from '../../logic/email';
import {getTranslation} from '../../logic/localization/localization';

function validateEmail(text) {
  if (normalizeEmail(text) === '') {
    return getTranslation('account.signIn.emailRequired');
  }
  return isValidEmail(text) || getTranslation('account.errors.invalid_request');
}

export function useSignInPage() {
  const {account} = useCore();
  const navigation = useNavigation();
  const openPage = useOpenPage();
  const isExpired = useStore(selectAccountStatus) === 'expired';
  const lastEmail = useStore((state) => state.account.email);
  const {control, formState, handleSubmit, setError} = useForm({
    defaultValues: {email: lastEmail ?? ''},
  });
  const {isSubmitting} = formState;

  async function requestCode(values) {
    const email = normalizeEmail(values.email);
    try {
      await account.requestCode(email);
    } catch (error) {
      setError('email', {message: getAccountErrorText(error)});
      return;
    }
    if (navigation.isFocused()) {
      openPage('SignInCode', {email});
    }
  }

  return {
    control,
    validateEmail,
    isExpired,
    isSubmitting,
    submit: () => !isSubmitting && handleSubmit(requestCode)(),
    skip: () => navigation.goBack(),
  };
}
