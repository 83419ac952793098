import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, useConfirmDiscard } from '../../components/feedback';
import { Button, Text } from '../../components/ui';
import { createThemedStyles, radii, spacing } from '../../styles';

interface DraftNoticeProps {
  isRestored: boolean;
  /** The server's value of each field that the user and another device have both changed. */
  conflicts: { label: string; value: string }[];
  onDiscard: () => void;
}

/** Says that the form holds an earlier draft, or shows what another device has saved meanwhile. */
export function DraftNotice({ isRestored, conflicts, onDiscard }: DraftNoticeProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmDiscard = useConfirmDiscard();

  async function discardIfConfirmed() {
    if (await confirmDiscard()) onDiscard();
  }

  if (conflicts.length > 0) {
    return (
      <View testID="conflict-notice" style={styles.conflict}>
        <Text variant="bodyStrong" accessibilityRole="alert">
          {t('editor.conflict.title')}
        </Text>
        <Text variant="caption">{t('editor.conflict.message')}</Text>
        {conflicts.map(({ label, value }) => (
          <View key={label} style={styles.savedValue}>
            <Text variant="captionStrong" color="textSecondary">
              {label}
            </Text>
            <Text variant="noteSmall" userText selectable>
              {value || t('editor.conflict.emptyValue')}
            </Text>
          </View>
        ))}
        <Button
          compact
          variant="outline"
          label={t('editor.conflict.useSaved')}
          onPress={discardIfConfirmed}
        />
      </View>
    );
  }
  if (!isRestored) return null;
  return (
    <Notice
      icon="document-text"
      message={t('editor.draft.restored')}
      action={{ label: t('editor.draft.discard'), onPress: discardIfConfirmed }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  conflict: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentContainer,
  },
  savedValue: {
    gap: 2,
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
}));
