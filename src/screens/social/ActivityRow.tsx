import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Activity } from '../../api/social';
import { Avatar, Card, Icon, Text } from '../../components/ui';
import { joinDetails } from '../../i18n';
import { formatAge } from '../../i18n/socialFormat';
import { createThemedStyles, fills, radii, spacing, type IconName } from '../../styles';

const kindStyles = {
  follow: { icon: 'person-add', fill: fills.green },
  like: { icon: 'heart', fill: fills.berry },
  comment: { icon: 'chatbubble', fill: fills.teal },
  reply: { icon: 'arrow-undo', fill: fills.teal },
  new_map: { icon: 'map', fill: fills.amber },
} satisfies Record<Activity['kind'], { icon: IconName; fill: string }>;

export function ActivityRow({ activity, isNew }: { activity: Activity; isNew: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { kind, actor, mapId, placeId, commentText } = activity;
  const age = formatAge(activity.createdAt);
  const summary = t(`social.activity.kinds.${kind}`, {
    name: actor.displayName,
    target: activity.targetName ?? '',
  });

  function openTarget() {
    if (placeId) {
      navigation.navigate('Place', { placeId, section: commentText ? 'comments' : undefined });
    } else if (mapId) {
      navigation.navigate('MapDetail', { mapId });
    } else {
      navigation.navigate('Creator', { userId: actor.id });
    }
  }

  return (
    <Card
      accessibilityLabel={joinDetails(
        isNew && t('social.activity.unread'),
        summary,
        commentText,
        age,
      )}
      onPress={openTarget}
      style={[styles.row, isNew && styles.newRow]}
    >
      <View>
        <Avatar user={actor} size={44} />
        <View style={[styles.kind, { backgroundColor: kindStyles[kind].fill }]}>
          <Icon name={kindStyles[kind].icon} size={11} color="onMedia" />
        </View>
      </View>
      <View style={styles.body}>
        <Text variant="label">{summary}</Text>
        {commentText ? (
          <Text variant="noteSmall" userText numberOfLines={2}>
            {commentText}
          </Text>
        ) : null}
        <Text variant="caption" color="textSecondary">
          {age}
        </Text>
      </View>
      {isNew && <View style={styles.dot} />}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  newRow: { backgroundColor: colors.primaryContainer },
  kind: {
    position: 'absolute',
    end: -4,
    bottom: -4,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  body: { flex: 1, gap: 2 },
  dot: {
    alignSelf: 'center',
    width: 9,
    height: 9,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
