import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAge } from '../../i18n/socialFormat';
import { COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../../styles';
import type { ListedComment } from '../../utils/commentThreads';
import { Avatar, Text, Touchable, type MenuAction } from '../ui';
import { SafetyButton } from './SafetyButton';

interface CommentRowProps {
  comment: ListedComment;
  /** Whether the author owns the place. */
  isByCreator: boolean;
  onReply(): void;
  onDelete(): void;
}

export function CommentRow({ comment, isByCreator, onReply, onDelete }: CommentRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author, isPending } = comment;
  const name = author.displayName;
  const isReply = comment.parentId !== null;
  const deleteAction: MenuAction = {
    label: t('social.comments.delete'),
    icon: 'trash-outline',
    destructive: true,
    onPress: onDelete,
  };

  return (
    <View testID="comment" style={[styles.row, isReply && styles.reply]}>
      <Touchable
        accessibilityRole="link"
        accessibilityLabel={name}
        onPress={() => navigation.navigate('Creator', { userId: author.id })}
        style={styles.avatar}
      >
        <Avatar user={author} size={isReply ? 28 : 36} />
      </Touchable>
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="label" userText numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {isByCreator && (
            <Text variant="captionStrong" color="accent">
              {t('social.comments.creatorBadge')}
            </Text>
          )}
        </View>
        <Text userText selectable color={isPending ? 'textSecondary' : 'text'}>
          {comment.text}
        </Text>
        <View style={styles.footer}>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {isPending ? t('social.comments.sending') : formatAge(comment.createdAt)}
          </Text>
          {!isPending && (
            <>
              <Touchable
                accessibilityLabel={t('social.comments.replyTo', { name })}
                onPress={onReply}
                style={styles.replyButton}
              >
                <Text
                  variant="captionStrong"
                  color="primary"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {t('social.comments.reply')}
                </Text>
              </Touchable>
              <View style={styles.menu}>
                <SafetyButton
                  target={{ kind: 'comment', id: comment.id }}
                  author={author}
                  title={comment.text}
                  extraActions={comment.canDelete ? [deleteAction] : []}
                  color="textSecondary"
                  iconSize={18}
                />
              </View>
            </>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingEnd: SCREEN_MARGIN,
    paddingTop: spacing.sm,
  },
  reply: { gap: 2, paddingStart: spacing.md + MIN_TOUCH_SIZE, paddingTop: spacing.xs },
  avatar: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center' },
  body: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginTop: -spacing.sm,
  },
  replyButton: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  menu: { flexGrow: 1, alignItems: 'flex-end', marginEnd: -spacing.sm },
});
