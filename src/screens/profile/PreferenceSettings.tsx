import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useConfirm, useErrorSnackbar } from '../../components/feedback';
import { ListGroup, ListRow, SegmentedControl } from '../../components/ui';
import { useAppearance } from '../../contexts/AppearanceContext';
import { useLocation } from '../../contexts/LocationContext';
import { useLocationPrompt } from '../../hooks/useLocationPrompt';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../styles';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PreferenceSettings() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useErrorSnackbar();
  const { location } = useServices();
  const { preference, savePreference } = useAppearance();
  const { problem } = useLocation();
  const promptForLocation = useLocationPrompt();
  const hasLocationPermission = problem === null || problem === 'unavailable';

  // The system's page for this app holds both its permissions and its language.
  function openSystemSettings() {
    location.openSettings().catch(showError);
  }

  async function explainLanguage() {
    const isAccepted = await confirm({
      title: t('account.settings.language'),
      message: t('account.settings.languageMessage'),
      confirmLabel: t('account.settings.openSettings'),
      cancelLabel: t('common.close'),
    });
    if (isAccepted) openSystemSettings();
  }

  return (
    <ListGroup title={t('account.settings.preferences')}>
      <View>
        <ListRow icon="contrast-outline" title={t('account.settings.appearance')} />
        <SegmentedControl
          variant="inset"
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`account.settings.appearances.${value}`),
          }))}
          value={preference}
          onChange={(nextPreference) => savePreference(nextPreference).catch(showError)}
          style={styles.appearances}
        />
      </View>
      <ListRow
        icon="language-outline"
        title={t('account.settings.language')}
        value={t('account.settings.languageName')}
        onPress={explainLanguage}
      />
      <ListRow
        icon="navigate-outline"
        title={t('account.settings.location')}
        subtitle={t('account.settings.locationHint')}
        value={t(
          hasLocationPermission ? 'account.settings.locationOn' : 'account.settings.locationOff',
        )}
        onPress={hasLocationPermission ? openSystemSettings : promptForLocation}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  appearances: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
