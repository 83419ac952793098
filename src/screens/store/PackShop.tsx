import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice, StateView } from '../../components/feedback';
import { Button, Screen, Text } from '../../components/ui';
import { useIsOnline } from '../../contexts/ConnectivityContext';
import { useForwardQuota } from '../../hooks/useForwards';
import type { Billing } from '../../services/billing';
import { BalanceCard } from './BalanceCard';
import { CheckoutNotice } from './CheckoutNotice';
import { PackBenefits } from './PackBenefits';
import { PackPicker, PackPickerSkeleton } from './PackPicker';
import { buildPacks } from './packs';
import { useCheckout } from './useCheckout';

/** The store sheet of a signed-in user in a build that sells packs. */
export function PackShop({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { buy, restore, runningAction, result } = useCheckout(billing);
  const [chosenId, setChosenId] = useState<string>();
  const packsQuery = useQuery({
    queryKey: ['store', 'packs'],
    queryFn: async () => buildPacks(await billing.products()),
    staleTime: 0,
  });

  if (result?.status === 'granted') return <PurchaseConfirmation credits={result.credits} />;

  const packs = packsQuery.data ?? [];
  const selectedPack = packs.find((pack) => pack.id === chosenId) ?? packs[0];
  const footer = (result || selectedPack) && (
    <>
      {result && <CheckoutNotice result={result} onRetry={restore} />}
      {!result && !isOnline && (
        <Notice tone="accent" icon="cloud-offline" message={t('store.offline')} />
      )}
      {selectedPack && (
        <Button
          label={t('store.buy', {
            credits: selectedPack.credits,
            price: selectedPack.formattedPrice,
          })}
          loading={runningAction === 'buy'}
          disabled={!isOnline || runningAction === 'restore'}
          onPress={() => buy(selectedPack.id)}
        />
      )}
    </>
  );

  return (
    <Screen title={t('store.title')} leading="close" scroll footer={footer}>
      <BalanceCard />
      <Text accessibilityRole="header" variant="heading">
        {t('store.choosePack')}
      </Text>
      {packs.length > 0 ? (
        <PackPicker
          packs={packs}
          selectedId={selectedPack?.id}
          disabled={runningAction !== null}
          onSelect={setChosenId}
        />
      ) : packsQuery.isFetching ? (
        <PackPickerSkeleton />
      ) : (
        <Notice
          tone="accent"
          icon={isOnline ? 'storefront' : 'cloud-offline'}
          message={t(isOnline ? 'store.unavailable' : 'store.offline')}
          action={{ label: t('common.retry'), onPress: () => void packsQuery.refetch() }}
        />
      )}
      <PackBenefits />
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('store.paymentTerms')}
        </Text>
        <View style={styles.links}>
          <Button
            compact
            variant="text"
            label={t('store.restore')}
            loading={runningAction === 'restore'}
            disabled={!isOnline || runningAction === 'buy'}
            onPress={restore}
          />
          <TermsLink />
        </View>
      </View>
    </Screen>
  );
}

function TermsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      variant="text"
      label={t('store.terms')}
      onPress={() => navigation.navigate('Legal', { document: 'terms' })}
    />
  );
}

function PurchaseConfirmation({ credits }: { credits: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: quota, isError } = useForwardQuota();
  const balance = isError ? undefined : quota?.packBalance;
  return (
    <Screen title={t('store.title')} leading="close">
      <StateView
        icon="checkmark"
        title={t('store.granted', { credits })}
        message={balance ? t('store.newBalance', { count: balance }) : undefined}
        action={{ label: t('common.continue'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
