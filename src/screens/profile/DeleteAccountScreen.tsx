import { useTranslation } from 'react-i18next';

import { ErrorNotice, Notice, useConfirm, useSnackbar } from '../../components/feedback';
import { Button, ListGroup, ListRow, Screen, Text } from '../../components/ui';
import { useSession } from '../../contexts/SessionContext';
import { useForwardQuota } from '../../hooks/useForwards';
import { useDeleteAccount } from '../../hooks/useSignOut';
import type { RootScreenProps } from '../../navigation/types';

const consequences = [
  { key: 'maps', icon: 'map-outline' },
  { key: 'library', icon: 'bookmark-outline' },
  { key: 'purge', icon: 'time-outline' },
] as const;

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const { account } = useSession();
  const deleteAccount = useDeleteAccount();
  const quotaQuery = useForwardQuota();
  const creditCount = quotaQuery.data?.packBalance ?? 0;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage', { email: account?.email ?? '' }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteAccount.mutate(undefined, {
      onSuccess: () => {
        navigation.goBack();
        showSnackbar({ message: t('account.deletion.done') });
      },
    });
  }

  return (
    <Screen
      scroll
      title={t('account.deletion.title')}
      footer={
        <>
          <ErrorNotice error={deleteAccount.error} />
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('account.deletion.action')}
            loading={deleteAccount.isPending}
            disabled={quotaQuery.isLoading}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('account.deletion.intro')}</Text>
      {creditCount > 0 && (
        <Notice
          tone="accent"
          icon="warning"
          message={t('account.deletion.credits', { count: creditCount })}
        />
      )}
      <ListGroup>
        {consequences.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`account.deletion.${key}`)}
            subtitle={t(`account.deletion.${key}Detail`)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
