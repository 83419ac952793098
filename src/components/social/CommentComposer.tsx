import { useNavigation } from '@react-navigation/native';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput } from 'react-native';

import { useSession } from '../../contexts/SessionContext';
import { createThemedStyles, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../../styles';
import { Notice } from '../feedback';
import { Button, IconButton, Input, Text, useMaxFontScale } from '../ui';
import type { CommentDraft } from './useCommentDraft';

interface CommentComposerProps {
  draft: CommentDraft;
  inputRef: Ref<TextInput>;
  onSubmit(): void;
}

/** The field at the bottom of the comments sheet, or a sign-in button for a guest. */
export function CommentComposer({ draft, inputRef, onSubmit }: CommentComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { user } = useSession();
  const fontScale = Math.min(useWindowDimensions().fontScale, useMaxFontScale());
  const oneLineStyle = { height: MIN_TOUCH_SIZE * fontScale };

  if (!user) {
    return (
      <View style={styles.composer}>
        <Button
          compact
          label={t('social.comments.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    );
  }

  return (
    <View style={styles.composer}>
      {draft.errorMessage ? <Notice tone="error" message={draft.errorMessage} /> : null}
      {user.termsAcceptedAt === null && (
        <Notice
          message={t('social.terms.hint')}
          action={{
            label: t('social.terms.read'),
            onPress: () => navigation.navigate('Legal', { document: 'terms' }),
          }}
        />
      )}
      {draft.repliedComment && (
        <View style={styles.replyRow}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.replyText}>
            {t('social.comments.replyingTo', { name: draft.repliedComment.author.displayName })}
          </Text>
          <IconButton
            icon="close"
            iconSize={18}
            color="textSecondary"
            accessibilityLabel={t('social.comments.cancelReply')}
            onPress={() => draft.setRepliedComment(undefined)}
          />
        </View>
      )}
      <View style={styles.fieldRow}>
        <Input
          ref={inputRef}
          multiline
          accessibilityLabel={t('social.comments.field')}
          placeholder={t('social.comments.placeholder')}
          value={draft.text}
          onChangeText={draft.setText}
          style={[styles.input, draft.text === '' && oneLineStyle]}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          accessibilityLabel={t('social.comments.send')}
          disabled={!draft.canSubmit}
          onPress={onSubmit}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  replyRow: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  replyText: { flex: 1 },
  fieldRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surfaceMuted,
  },
}));
