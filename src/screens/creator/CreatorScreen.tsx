import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CreatorProfile } from '../../api/social';
import { CountryChips } from '../../components/CountryChips';
import { CardsSkeleton, QueryState, StateView } from '../../components/feedback';
import { IDENTITY_AVATAR_SIZE, IdentityCard } from '../../components/IdentityCard';
import { MAP_CARD_HEIGHT } from '../../components/MapCard';
import { MapCardList } from '../../components/MapCardList';
import { FollowButton, SafetyButton } from '../../components/social';
import { Avatar, Badge, Screen, Text } from '../../components/ui';
import { useCreator, useCreatorMaps } from '../../hooks/useCreator';
import { useFollow } from '../../hooks/useRelations';
import type { RootScreenProps } from '../../navigation/types';
import { SCREEN_MARGIN, spacing } from '../../styles';

export function CreatorScreen({ route, navigation }: RootScreenProps<'Creator'>) {
  const { t } = useTranslation();
  const creatorQuery = useCreator(route.params.userId);
  const mapsQuery = useCreatorMaps(route.params.userId);

  const notFoundState = (
    <StateView
      icon="person-outline"
      title={t('browse.creator.notFoundTitle')}
      message={t('browse.creator.notFoundMessage')}
      action={{
        label: t('browse.search.browseAction'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Explore', params: { mode: 'browse' } }),
      }}
    />
  );

  const mapsState = (
    <QueryState
      query={mapsQuery}
      skeleton={
        <View style={styles.mapsSkeleton}>
          <CardsSkeleton count={2} height={MAP_CARD_HEIGHT} />
        </View>
      }
    >
      {() => <Text color="textSecondary">{t('browse.creator.noMaps')}</Text>}
    </QueryState>
  );

  const menu = creatorQuery.data && (
    <SafetyButton
      variant="header"
      target={{ kind: 'user', id: creatorQuery.data.id }}
      author={creatorQuery.data}
      title={creatorQuery.data.displayName}
      onBlocked={navigation.goBack}
    />
  );

  return (
    <Screen title={t('common.tabs.profile')} actions={menu}>
      <QueryState
        query={creatorQuery}
        skeleton={<CardsSkeleton height={MAP_CARD_HEIGHT} />}
        notFound={notFoundState}
      >
        {(creator) => (
          <MapCardList
            query={mapsQuery}
            onRefresh={() => Promise.all([creatorQuery.refetch(), mapsQuery.refetch()])}
            byline="country"
            header={<CreatorHeader creator={creator} />}
            empty={mapsState}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function CreatorHeader({ creator }: { creator: CreatorProfile }) {
  const { t } = useTranslation();
  const { followerCountDelta } = useFollow(creator.id, creator.isFollowed, creator.requestedAt);
  const statistics = (
    [
      ['browse.creator.maps', creator.mapCount],
      ['browse.creator.countries', creator.countryCodes.length],
      ['social.follow.followers', creator.followerCount + followerCountDelta],
    ] as const
  ).map(([key, count]) => ({ label: t(key, { count }), count }));

  return (
    <View style={styles.header}>
      <IdentityCard
        avatar={<Avatar user={creator} size={IDENTITY_AVATAR_SIZE} />}
        name={creator.displayName}
        subtitle={
          creator.isCreator && (
            <Badge tone="accent" icon="ribbon" label={t('browse.creator.badge')} />
          )
        }
        bio={creator.bio}
        statistics={statistics}
      >
        {creator.isCreator && (
          <FollowButton
            user={creator}
            isFollowed={creator.isFollowed}
            requestedAt={creator.requestedAt}
          />
        )}
      </IdentityCard>
      {creator.countryCodes.length > 0 && (
        <View style={styles.section}>
          <Text accessibilityRole="header" variant="heading">
            {t('browse.creator.countriesCovered')}
          </Text>
          <CountryChips countryCodes={creator.countryCodes} />
        </View>
      )}
      <Text accessibilityRole="header" variant="heading">
        {t('browse.creator.maps')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.md },
  section: { gap: spacing.xs },
  mapsSkeleton: { margin: -SCREEN_MARGIN },
});
