import Card from '../../components/layout/Card';
import Divider from '../../components/layout/Divider';
import ListRow from '../../components/layout/ListRow';
import SectionTitle from '../../components/layout/SectionTitle';
import ConfirmDialog from '../../components/popups/ConfirmDialog';
import Skeleton from '../../components/Skeleton';
import {useOpenPage} from '../../components/useOpenPage';
import {isolateLeftToRight} from '../../logic/format';
import {getTranslation} from '../../logic/localization/localization';
import SyncRow from './SyncRow';
import {useAccountSection} from './useAccountSection';

export default function AccountSection() {
  const section = useAccountSection();
  const {status, dialog} = section;

  return (
    <>
      <SectionTitle>{getTranslation('account.section.title')}</SectionTitle>
      <Card isList testID="settings.account">
        <SessionRows status={status} email={section.email} />
        <ActionRow
          name="export"
          icon="file-export-outline"
          onPress={section.exportHistory}
        />
        {(status === 'signedIn' || status === 'expired') && (
          <ActionRow
            name="signOut"
            icon="account-off-outline"
            onPress={section.requestSignOut}
          />
        )}
        {status === 'signedIn' && (
          <ActionRow
            name="delete"
            icon="delete-outline"
            color="error"
            onPress={section.requestDeletion}
          />
        )}
      </Card>
      {dialog && (
        <ConfirmDialog
          testID="settings.account.dialog"
          isVisible
          title={getTranslation(`account.dialogs.${dialog.name}.title`)}
          message={getTranslation(`account.dialogs.${dialog.name}.message`)}
          confirmLabel={getTranslation(
            `account.dialogs.${dialog.name}.confirm`,
          )}
          error={dialog.errorText}
          isLoading={dialog.isLoading}
          onConfirm={section.confirmDialog}
          onCancel={section.closeDialog}
        />
      )}
    </>
  );
}

function SessionRows({status, email}) {
  const openPage = useOpenPage();

  if (status === 'loading') {
    return <Skeleton height={66} radius={0} />;
  }
  if (status === 'signedIn') {
    return (
      <>
        <ListRow
          testID="settings.account.email"
          icon="account-check-outline"
          title={getTranslation('account.section.signedIn')}
          subtitle={email && isolateLeftToRight(email)}
        />
        <Divider />
        <SyncRow />
      </>
    );
  }
  const isExpired = status === 'expired';
  const textKey = `account.section.${isExpired ? 'expired' : 'signIn'}`;
  return (
    <ListRow
      testID="settings.account.signIn"
      icon={isExpired ? 'account-alert-outline' : 'account-outline'}
      color={isExpired ? 'accent' : undefined}
      title={getTranslation(textKey)}
      subtitle={getTranslation(`${textKey}Hint`)}
      onPress={() => openPage('SignIn')}
    />
  );
}

function ActionRow({name, ...rowProps}) {
  return (
    <>
      <Divider />
      <ListRow
        testID={`settings.account.${name}`}
        title={getTranslation(`account.section.${name}`)}
        hasChevron={false}
        {...rowProps}
      />
    </>
  );
}
