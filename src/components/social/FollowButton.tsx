import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserSummary } from '../../api';
import { useSession } from '../../contexts/SessionContext';
import { useFollow } from '../../hooks/useRelations';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../../styles';
import { Button, Text, Touchable } from '../ui';

interface FollowButtonProps {
  user: UserSummary;
  /** The server's value; the button applies the user's later changes itself. */
  isFollowed: boolean;
  /** When the phone requested `isFollowed`. */
  requestedAt: number | undefined;
  /** `media` is a small outlined pill on a photo. */
  variant?: 'button' | 'media';
}

/** Renders nothing for the user's own profile. */
export function FollowButton({ user, variant = 'button', ...props }: FollowButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { account } = useSession();
  const { isFollowed, toggle } = useFollow(user.id, props.isFollowed, props.requestedAt);
  if (account?.id === user.id) return null;

  const label = t(isFollowed ? 'social.follow.active' : 'social.follow.action');
  const accessibilityLabel = t(
    isFollowed ? 'social.follow.unfollowUser' : 'social.follow.followUser',
    { name: user.displayName },
  );
  if (variant === 'button') {
    return (
      <Button
        compact
        variant={isFollowed ? 'tonal' : 'primary'}
        label={label}
        accessibilityLabel={accessibilityLabel}
        onPress={toggle}
      />
    );
  }
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={toggle} style={styles.target}>
      <View style={[styles.pill, isFollowed && styles.followedPill]}>
        <Text variant="captionStrong" color="onMedia">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.onMedia,
    borderRadius: radii.pill,
  },
  followedPill: { borderColor: colors.mediaControl, backgroundColor: colors.mediaControl },
}));
