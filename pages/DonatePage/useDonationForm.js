import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {useOpenPage} from '../../components/useOpenPage';
import {useCore} from '../../data/store/context';
import {getErrorText} from '../../logic/localization/localization';

const DEFAULT_VALUES = {
  type: 'soul',
  name: '',
  amount: '36',
  receiptName: '',
  idNumber: '',
  receiptEmail: '',
};

/** The controller keeps the typed values in memory, so leaving the page loses none. */
export function useDonationForm() {
  const {donations} = useCore();
  const openPage = useOpenPage();
  const {control, formState, handleSubmit, setError, setFocus, subscribe} =
    useForm({
      defaultValues: donations.getDraft() ?? DEFAULT_VALUES,
      mode: 'onTouched',
    });

  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => donations.setDraft({...values}),
      }),
    [donations, subscribe],
  );

  async function submitForm(values) {
    Keyboard.dismiss();
    try {
      await donations.submit(values);
      openPage('DonationResult');
    } catch (error) {
      setError('root', {message: getErrorText(error, 'donate')});
    }
  }

  return {
    control,
    setFocus,
    isSubmitting: formState.isSubmitting,
    submitError: formState.errors.root?.message,
    submit: () => handleSubmit(submitForm)(),
  };
}
