import { useTranslation } from 'react-i18next';

import { Notice, StateView } from '../../components/feedback';
import { Screen } from '../../components/ui';
import { usePurchases } from '../../contexts/PurchasesContext';
import { useSession } from '../../contexts/SessionContext';
import { useSignInAction } from '../../hooks/useSignInAction';
import { useServices } from '../../services/ServicesContext';
import { BalanceCard } from './BalanceCard';
import { PackBenefits } from './PackBenefits';
import { PackShop } from './PackShop';

export function StoreScreen() {
  const { t } = useTranslation();
  const signInAction = useSignInAction();
  const { createBilling } = useServices();
  const { user } = useSession();
  const { billing } = usePurchases();

  if (billing) return <PackShop billing={billing} />;
  if (!createBilling) {
    return (
      <Screen title={t('store.title')} leading="close" scroll>
        {user && <BalanceCard />}
        <Notice message={t('store.notOnSale')} />
        <PackBenefits />
      </Screen>
    );
  }
  return (
    <Screen title={t('store.title')} leading="close">
      <StateView
        icon="ticket-outline"
        title={t('store.signedOut.title')}
        message={t('store.signedOut.message')}
        action={signInAction}
      />
    </Screen>
  );
}
