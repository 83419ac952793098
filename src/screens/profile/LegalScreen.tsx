import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Screen, Text } from '../../components/ui';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../styles';

const sourceUrls: Record<string, string> = {
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  geoNames: 'https://www.geonames.org/about.html',
  twemoji: 'https://creativecommons.org/licenses/by/4.0/',
};

export function LegalScreen({ route }: RootScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { document } = route.params;
  const sections: Record<string, { title: string; body: string }> = t(
    `legal.${document}.sections`,
    { returnObjects: true },
  );

  return (
    <Screen scroll title={t(`legal.${document}.title`)}>
      <Card style={styles.card}>
        {Object.entries(sections).map(([key, { title, body }]) => {
          const url = sourceUrls[key];
          return (
            <View key={key} style={styles.section}>
              <Text accessibilityRole="header" variant="heading">
                {title}
              </Text>
              <Text color="textSecondary">{body}</Text>
              {url && (
                <Button
                  compact
                  variant="text"
                  icon="open-outline"
                  accessibilityRole="link"
                  label={new URL(url).hostname.replace(/^www\./, '')}
                  onPress={() => openUrl(url)}
                  style={styles.link}
                />
              )}
            </View>
          );
        })}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, padding: 20 },
  section: { gap: spacing.xs },
  link: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 0,
    marginBottom: -spacing.md,
  },
});
