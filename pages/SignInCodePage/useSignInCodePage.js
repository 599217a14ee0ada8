import {useNavigation, useRoute} from '@react-navigation/native';
import {useState} from 'react';

import {useCore} from '../../data/store/context';
import {getAccountErrorText} from '../../logic/accountText';
import {getTranslation} from '../../logic/localization/localization';
import {SIGN_IN_CODE_LENGTH, normalizeSignInCode} from '../../logic/signInCode';
import {useCountdown} from './useCountdown';

const RESEND_DELAY_SECONDS = 60;
const CODE_ERRORS = ['invalid_code', 'too_many_attempts'];

export function useSignInCodePage() {
  const {account, snackbar} = useCore();
  const {email} = useRoute().params;
  const navigation = useNavigation();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [pendingAction, setPendingAction] = useState(null);

  // Closes this page and the e-mail page beneath it.
  const leaveSignIn = () => navigation.isFocused() && navigation.pop(2);

  async function runAction(name, action) {
    setError(null);
    setPendingAction(name);
    try {
      await action();
    } catch (caughtError) {
      setError(caughtError);
      // After any other failure the same code can be submitted again.
      if (CODE_ERRORS.includes(caughtError.code)) {
        setCode('');
      }
    }
    setPendingAction(null);
  }

  function submitCode(submittedCode) {
    return runAction('submit', async () => {
      await account.signIn(email, submittedCode);
      leaveSignIn();
      snackbar.show({message: getTranslation('account.code.signedIn')});
    });
  }

  function resendCode() {
    return runAction('resend', async () => {
      await account.requestCode(email);
      setCode('');
      countdown.restartCountdown();
      snackbar.show({message: getTranslation('account.code.resent')});
    });
  }

  function changeCode(text) {
    const nextCode = normalizeSignInCode(text, code);
    if (pendingAction !== null || nextCode === code) {
      return;
    }
    setCode(nextCode);
    setError(null);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  return {
    email,
    code,
    errorText: error && getAccountErrorText(error),
    isCodeRejected: CODE_ERRORS.includes(error?.code),
    canSubmit: code.length === SIGN_IN_CODE_LENGTH && pendingAction === null,
    pendingAction,
    resendDelaySeconds:
      error?.code === 'too_many_attempts' ? 0 : countdown.remainingSeconds,
    changeCode,
    submit: () => submitCode(code),
    resendCode,
    skip: leaveSignIn,
  };
}
