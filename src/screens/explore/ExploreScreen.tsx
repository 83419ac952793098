import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui';

export function ExploreScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.explore')} leading="none">
      {null}
    </Screen>
  );
}
