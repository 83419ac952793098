import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ui';
import { useForwardQuota } from '../../hooks/useForwards';
import { formatNumber } from '../../i18n';

/** A settings row that shows the pack balance and opens the store sheet. */
export function StoreRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const packBalance = useForwardQuota().data?.packBalance;
  return (
    <ListRow
      icon="ticket-outline"
      title={t('store.title')}
      value={packBalance ? formatNumber(packBalance) : undefined}
      onPress={() => navigation.navigate('Store')}
    />
  );
}
