import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFileImport } from '../../hooks/useFileImport';
import { useForwardText } from '../../hooks/useForwardText';
import { getErrorMessage } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../styles';
import { Notice } from '../feedback';
import { Button, CompactText, Icon, IconButton, Input } from '../ui';

/** Starts a forward from a typed or pasted link, or an import from a file. */
export function PasteLinkField() {
  const { t } = useTranslation();
  const styles = useStyles();
  const forwardText = useForwardText();
  const fileImport = useFileImport();
  const [text, setText] = useState('');
  const [linkProblem, setLinkProblem] = useState<string | null>(null);

  function clearProblems() {
    setLinkProblem(null);
    fileImport.clearError();
  }

  async function submitText(submittedText: string) {
    clearProblems();
    const problem = await forwardText(submittedText);
    setLinkProblem(problem);
    if (problem === null) setText('');
  }

  async function pasteClipboard() {
    const clipboardText = await getStringAsync().catch(() => '');
    if (clipboardText.trim() === '') setLinkProblem(t('forwards.paste.emptyClipboard'));
    else await submitText(clipboardText);
  }

  const problem = linkProblem ?? (fileImport.error && getErrorMessage(fileImport.error));
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <CompactText>
          <View style={styles.field}>
            <Icon name="link" size={20} color="textSecondary" />
            <Input
              accessibilityLabel={t('forwards.paste.label')}
              placeholder={t('forwards.paste.placeholder')}
              value={text}
              onChangeText={(nextText) => {
                setText(nextText);
                clearProblems();
              }}
              onSubmitEditing={() => void submitText(text)}
              keyboardType="url"
              returnKeyType="go"
              autoCapitalize="none"
              autoCorrect={false}
            />
            <Button
              compact
              label={t(text === '' ? 'forwards.paste.paste' : 'forwards.paste.submit')}
              onPress={() => void (text === '' ? pasteClipboard() : submitText(text))}
              style={styles.button}
            />
          </View>
        </CompactText>
        <IconButton
          icon="document-attach-outline"
          color="primary"
          accessibilityLabel={t('forwards.paste.importFile')}
          disabled={fileImport.isImporting}
          onPress={() => {
            clearProblems();
            fileImport.importFile();
          }}
          style={styles.importButton}
        />
      </View>
      {fileImport.isImporting && (
        <Notice icon="cloud-upload-outline" message={t('forwards.paste.uploading')} />
      )}
      {problem && (
        <Notice
          tone="error"
          message={problem}
          action={{ label: t('common.close'), onPress: clearProblems }}
        />
      )}
    </View>
  );
}

const FIELD_HEIGHT = 52;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  field: {
    flex: 1,
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  button: { borderRadius: radii.pill },
  importButton: {
    width: FIELD_HEIGHT,
    height: FIELD_HEIGHT,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
