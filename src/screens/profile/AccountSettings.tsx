import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { Account } from '../../api';
import { useConfirm, useErrorSnackbar, useSnackbar } from '../../components/feedback';
import { ListGroup, ListRow } from '../../components/ui';
import { useLibrarySummary } from '../../contexts/LibraryContext';
import { useRequireAccount } from '../../contexts/SignInGateContext';
import { useUnfinishedUploadCount } from '../../contexts/UploadsContext';
import { useExportAccount } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSignOut';
import { useTheme } from '../../styles';
import { StoreRow } from '../store/StoreRow';

export function AccountSettings({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const requireAccount = useRequireAccount();
  const pendingChangeCount = useLibrarySummary().pendingOperationCount + useUnfinishedUploadCount();
  const exportAccount = useExportAccount();
  const signOut = useSignOut();

  async function confirmSignOut() {
    const hasPendingChanges = pendingChangeCount > 0;
    const isConfirmed = await confirm({
      title: t('account.signOut.title'),
      message: hasPendingChanges
        ? t('account.signOut.pending', { count: pendingChangeCount })
        : t('account.signOut.message'),
      confirmLabel: t(
        hasPendingChanges ? 'account.signOut.confirmPending' : 'account.signOut.action',
      ),
      destructive: hasPendingChanges,
    });
    if (isConfirmed)
      signOut().then(() => showSnackbar({ message: t('account.signOut.done') }), showError);
  }

  return (
    <ListGroup title={t('account.settings.account')}>
      <StoreRow />
      <ListRow
        icon="key-outline"
        title={t(account.hasPassword ? 'account.password.change' : 'account.password.set')}
        onPress={() => requireAccount(() => navigation.navigate('Password'))}
      />
      <ListRow
        icon="download-outline"
        title={t('account.settings.exportData')}
        subtitle={t('account.settings.exportHint')}
        disabled={exportAccount.isPending}
        trailing={
          exportAccount.isPending ? <ActivityIndicator color={colors.primary} /> : undefined
        }
        onPress={() =>
          requireAccount(() => exportAccount.mutate(undefined, { onError: showError }))
        }
      />
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut.action')}
        trailing={null}
        onPress={confirmSignOut}
      />
      <ListRow
        destructive
        icon="trash-outline"
        title={t('account.deletion.title')}
        onPress={() => requireAccount(() => navigation.navigate('DeleteAccount'))}
      />
    </ListGroup>
  );
}
