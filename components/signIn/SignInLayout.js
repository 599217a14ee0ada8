import {StyleSheet} from 'react-native';

import {selectAccountStatus} from '../../data/account/selectors';
import {useStore} from '../../data/store/context';
import {getTranslation} from '../../logic/localization/localization';
import {spacing} from '../../styles/tokens';
import Button from '../buttons/Button';
import Page from '../layout/Page';
import StateView from '../StateView';

/** The frame of both sign-in steps: an introduction, the form, and skip. */
export default function SignInLayout({
  icon,
  title,
  message,
  onSkip,
  testID,
  children,
}) {
  const isExpired = useStore(selectAccountStatus) === 'expired';

  return (
    <Page testID={testID} hasBackButton contentStyle={styles.content}>
      <StateView
        icon={icon}
        title={title}
        message={message}
        style={styles.introduction}
      />
      {children}
      <Button
        testID={`${testID}.skip`}
        variant="text"
        label={getTranslation(isExpired ? 'account.later' : 'account.skip')}
        onPress={onSkip}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {width: '100%', maxWidth: 460, alignSelf: 'center'},
  introduction: {
    flexGrow: 0,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
});
