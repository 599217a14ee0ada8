import {StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import SignInLayout from '../../components/signIn/SignInLayout';
import ErrorText from '../../components/text/ErrorText';
import {BodyText, Caption} from '../../components/text/Text';
import {formatClockTime, isolateLeftToRight} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import CodeInput from './CodeInput';
import {useSignInCodePage} from './useSignInCodePage';

export default function SignInCodePage() {
  const page = useSignInCodePage();

  return (
    <SignInLayout
      testID="signInCode"
      icon="email-check-outline"
      title={getTranslation('account.code.title')}
      message={
        <>
          {`${getTranslation('account.code.message')}\n`}
          <BodyText weight="bold">{isolateLeftToRight(page.email)}</BodyText>
        </>
      }
      onSkip={page.skip}>
      <CodeInput
        testID="signInCode.code"
        value={page.code}
        isInvalid={page.isCodeRejected}
        onChangeText={page.changeCode}
      />
      {page.errorText ? (
        <ErrorText isCentered>{page.errorText}</ErrorText>
      ) : null}
      <Button
        testID="signInCode.submit"
        label={getTranslation('account.code.submit')}
        isDisabled={!page.canSubmit}
        isLoading={page.pendingAction === 'submit'}
        onPress={page.submit}
        style={styles.submit}
      />
      {page.resendDelaySeconds > 0 ? (
        <Caption isCentered style={styles.countdown}>
          {getTranslation('account.code.resendCountdown', {
            time: formatClockTime(page.resendDelaySeconds),
          })}
        </Caption>
      ) : (
        <Button
          testID="signInCode.resend"
          variant="tonal"
          label={getTranslation('account.code.resend')}
          isDisabled={page.pendingAction !== null}
          isLoading={page.pendingAction === 'resend'}
          onPress={page.resendCode}
        />
      )}
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  submit: {marginTop: spacing.md},
  countdown: {paddingVertical: spacing.xs},
});
