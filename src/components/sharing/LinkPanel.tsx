import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, radii, spacing } from '../../styles';
import { ErrorNotice } from '../feedback';
import { Button, Icon, Text } from '../ui';

/** A map's link, with the two ways to hand it out. */
export function LinkPanel({ title, url }: { title: string; url: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { shareLink } = useServices();
  const copy = useMutation({ mutationFn: () => setStringAsync(url) });
  const share = useMutation({ mutationFn: () => shareLink({ title, url }) });
  const isCopied = copy.data === true;

  return (
    <View style={styles.panel}>
      <View style={styles.link}>
        <Icon name="link" size={18} color="textSecondary" />
        <Text
          testID="share-link"
          variant="caption"
          userText
          selectable
          numberOfLines={1}
          style={styles.url}
        >
          {url}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          compact
          aria-live="polite"
          variant={isCopied ? 'success' : 'tonal'}
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={t(isCopied ? 'sharing.copied' : 'sharing.copy')}
          onPress={() => copy.mutate()}
          style={styles.button}
        />
        <Button
          compact
          icon="share-outline"
          label={t('sharing.send')}
          onPress={() => share.mutate()}
          style={styles.button}
        />
      </View>
      <ErrorNotice error={copy.error ?? share.error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { gap: spacing.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  url: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));
