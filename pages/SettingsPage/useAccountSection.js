import {useState} from 'react';

import {useCore, useStore} from '../../data/store/context';
import {getAccountErrorText} from '../../logic/accountText';
import {getTranslation} from '../../logic/localization/localization';

export function useAccountSection() {
  const {account, snackbar, store} = useCore();
  const {status, email} = useStore((state) => state.account);
  // `name` is `signOut`, `discard` or `delete`.
  const [dialog, setDialog] = useState(null);

  // If the upload failed immediately, a double tap would confirm the discard dialog.
  function requestSignOut() {
    const {device, records} = store.getState();
    const canUpload = device.isOnline && status === 'signedIn';
    const isLossCertain = records.unsentCount > 0 && !canUpload;
    setDialog({name: isLossCertain ? 'discard' : 'signOut'});
  }

  /** Runs the action that dialog `name` confirms. Resolves to whether it ran. */
  async function runConfirmedAction(name) {
    if (name === 'delete') {
      await account.deleteAccount();
      return true;
    }
    return account.signOut({shouldDiscardUnsent: name === 'discard'});
  }

  async function confirmDialog() {
    const {name} = dialog;
    setDialog({name, isLoading: true});
    try {
      if (await runConfirmedAction(name)) {
        setDialog(null);
        snackbar.show({
          message: getTranslation(`account.dialogs.${name}.done`),
        });
      } else {
        setDialog({name: 'discard'});
      }
    } catch (error) {
      setDialog({name, errorText: getAccountErrorText(error)});
    }
  }

  async function exportHistory() {
    try {
      await account.exportHistory();
    } catch {
      snackbar.show({message: getTranslation('account.section.exportFailed')});
    }
  }

  return {
    status,
    email,
    dialog,
    requestSignOut,
    requestDeletion: () => setDialog({name: 'delete'}),
    // A request that was sent cannot be cancelled.
    closeDialog: () => !dialog.isLoading && setDialog(null),
    confirmDialog,
    exportHistory,
  };
}
