import {useForm} from 'react-hook-form';

import Button from '../../components/buttons/Button';
import {createValidator} from '../../components/inputs/createValidator';
import FormTextField from '../../components/inputs/FormTextField';
import Notice from '../../components/Notice';
import Sheet from '../../components/popups/Sheet';
import {Caption} from '../../components/text/Text';
import {useCore} from '../../data/store/context';
import {getContactError, getJoinNameError} from '../../logic/community';
import {
  getErrorText,
  getTranslation,
} from '../../logic/localization/localization';

const validateName = createValidator(
  getJoinNameError,
  'community.memberships.fieldErrors.name',
);
const validateContact = createValidator(
  getContactError,
  'community.memberships.fieldErrors.contact',
);

/** Closed while `membership` is null. It stays mounted, so closing it keeps the typed text. */
export default function JoinSheet({membership, onClose}) {
  const {community, snackbar} = useCore();
  const {control, formState, handleSubmit, setError, clearErrors, setFocus} =
    useForm({defaultValues: {name: '', contact: ''}});
  const submitError = formState.errors.root?.message;

  function closeSheet() {
    clearErrors();
    onClose();
  }

  async function sendRequest(values) {
    try {
      await community.requestToJoin(membership.id, values);
      closeSheet();
      snackbar.show({
        message: getTranslation('community.memberships.sentNotice'),
      });
    } catch (error) {
      setError('root', {message: getErrorText(error, 'community')});
    }
  }

  return (
    <Sheet
      testID="community.joinSheet"
      isVisible={membership !== null}
      title={getTranslation('community.memberships.join')}
      subtitle={membership?.title_he}
      onClose={closeSheet}
      footer={
        <Button
          testID="community.join.submit"
          label={getTranslation('community.memberships.submit')}
          isLoading={formState.isSubmitting}
          onPress={() => handleSubmit(sendRequest)()}
        />
      }>
      <FormTextField
        testID="community.join.name"
        control={control}
        name="name"
        validate={validateName}
        label={getTranslation('community.memberships.nameLabel')}
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('contact')}
      />
      <FormTextField
        testID="community.join.contact"
        control={control}
        name="contact"
        validate={validateContact}
        label={getTranslation('community.memberships.contactLabel')}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="email"
        isLeftToRight
        enterKeyHint="done"
      />
      <Caption>{getTranslation('community.memberships.privacyNote')}</Caption>
      {submitError ? <Notice isError message={submitError} /> : null}
    </Sheet>
  );
}
