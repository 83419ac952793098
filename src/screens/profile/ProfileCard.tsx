import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/feedback';
import { IDENTITY_AVATAR_SIZE, IdentityCard } from '../../components/IdentityCard';
import { Avatar, Badge, BrandGradient, Button, Icon, Text } from '../../components/ui';
import { useLibrarySummary } from '../../contexts/LibraryContext';
import { useSession } from '../../contexts/SessionContext';
import { useSignInAction } from '../../hooks/useSignInAction';
import { radii, spacing } from '../../styles';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, account } = useSession();
  const summary = useLibrarySummary();
  const statistics = (
    [
      ['visitedPlaces', summary.visitedPlaceCount],
      ['visitedCountries', summary.visitedCountryCount],
      ['savedMaps', summary.savedMapCount],
    ] as const
  ).map(([name, count]) => ({ label: t(`account.profile.${name}`, { count }), count }));
  const signInButton = <Button {...useSignInAction()} />;

  if (!account) {
    return (
      <IdentityCard
        avatar={
          <BrandGradient style={styles.guestAvatar}>
            <Icon name="person" size={32} color="onHeader" />
          </BrandGradient>
        }
        name={t('account.profile.guestName')}
        subtitle={
          <Text variant="caption" color="textSecondary">
            {t('account.profile.guestMessage')}
          </Text>
        }
        statistics={statistics}
      >
        {signInButton}
      </IdentityCard>
    );
  }

  return (
    <IdentityCard
      avatar={<Avatar user={account} size={IDENTITY_AVATAR_SIZE} />}
      name={account.displayName}
      subtitle={
        <>
          <Text
            variant="caption"
            color="textSecondary"
            userText
            numberOfLines={1}
            style={styles.email}
          >
            {account.email}
          </Text>
          {account.isCreator && (
            <Badge tone="accent" icon="ribbon" label={t('browse.creator.badge')} />
          )}
        </>
      }
      bio={account.bio}
      statistics={statistics}
    >
      {status === 'expired' ? (
        <>
          <Notice tone="accent" icon="key" message={t('account.signIn.expired')} />
          {signInButton}
        </>
      ) : (
        <View style={styles.buttons}>
          <Button
            compact
            variant="tonal"
            icon="create-outline"
            label={t('account.profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
            style={styles.button}
          />
          {!account.isCreator && (
            <Button
              compact
              variant="tonal"
              icon="ribbon-outline"
              label={t('sharing.creator.title')}
              onPress={() => navigation.navigate('BecomeCreator')}
              style={styles.button}
            />
          )}
          {account.isCreator && (
            <Button
              compact
              variant="tonal"
              icon="eye-outline"
              label={t('account.profile.viewPublic')}
              onPress={() => navigation.navigate('Creator', { userId: account.id })}
              style={styles.button}
            />
          )}
        </View>
      )}
    </IdentityCard>
  );
}

const styles = StyleSheet.create({
  guestAvatar: {
    width: IDENTITY_AVATAR_SIZE,
    height: IDENTITY_AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  email: { maxWidth: '100%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
