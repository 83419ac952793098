import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Input, Text } from '../../components/ui';
import { textLimits } from '../../constants/limits';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { COMPACT_FONT_SCALE, createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../styles';
import { countCharacters, isolateLeftToRight } from '../../utils/text';

const LIMIT = textLimits.assistantText;
/** The counter appears from this many characters. */
const COUNTER_THRESHOLD = 400;
const MAX_INPUT_HEIGHT = 110;

export function Composer({ onSend }: { onSend(text: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const characterCount = countCharacters(text);
  const isTooLong = characterCount > LIMIT;
  const canSend = characterCount > 0 && !isTooLong;
  useDiscardGuard(characterCount > 0);

  function sendText() {
    if (!canSend) return;
    onSend(text);
    setDraft('');
  }

  return (
    <>
      <View style={styles.row}>
        <View style={[styles.field, isTooLong && styles.invalidField]}>
          <Input
            accessibilityLabel={t('assistant.placeholder')}
            placeholder={t('assistant.placeholder')}
            value={draft}
            onChangeText={setDraft}
            multiline
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            numberOfLines={draft === '' ? 1 : undefined}
            returnKeyType="send"
            blurOnSubmit
            onSubmitEditing={sendText}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          variant="primary"
          accessibilityLabel={t('assistant.send')}
          disabled={!canSend}
          onPress={sendText}
        />
      </View>
      {characterCount >= COUNTER_THRESHOLD && (
        <View style={styles.row}>
          <Text variant="caption" color="error" accessibilityRole="alert" style={styles.message}>
            {isTooLong && t('common.validation.tooLong', { limit: LIMIT })}
          </Text>
          <Text variant="caption" color={isTooLong ? 'error' : 'textSecondary'}>
            {isolateLeftToRight(`${characterCount} / ${LIMIT}`)}
          </Text>
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: spacing.lg,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  invalidField: { borderColor: colors.error },
  input: { maxHeight: MAX_INPUT_HEIGHT, paddingVertical: spacing.md },
  message: { flex: 1 },
}));
