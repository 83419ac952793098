import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { requestApi, type Place } from '../../../api';
import { Badge, Icon, Text, Touchable } from '../../../components/ui';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { joinDetails } from '../../../i18n';
import { createThemedStyles, radii, spacing } from '../../../styles';

interface BookingCardProps {
  place: Place;
  shareToken: string | undefined;
}

/** The booking link with the domain that it leads to, the creator's discount and the disclosure. */
export function BookingCard({ place, shareToken }: BookingCardProps) {
  const { id, bookingUrl, discountText, creator } = place;
  const { t } = useTranslation();
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const discountBadge = discountText ? (
    <Badge tone="accent" icon="pricetag" label={discountText} />
  ) : null;
  if (!bookingUrl) return discountBadge && <View style={styles.content}>{discountBadge}</View>;

  function openBookingLink(url: string) {
    openUrl(url);
    // The tap feeds the creator's statistics only, so a failure is not the user's concern.
    requestApi('post', '/places/{id}/booking-taps', { path: { id }, query: { shareToken } }).catch(
      () => undefined,
    );
  }

  const domain = new URL(bookingUrl).hostname.replace(/^www\./, '');
  return (
    <View style={styles.section}>
      <Touchable
        accessibilityRole="link"
        accessibilityLabel={joinDetails(t('place.booking.title'), domain, discountText)}
        onPress={() => openBookingLink(bookingUrl)}
        style={styles.card}
      >
        <Icon name="ticket-outline" size={24} color="primary" />
        <View style={[styles.content, styles.fill]}>
          <View style={styles.text}>
            <Text variant="bodyStrong">{t('place.booking.title')}</Text>
            <Text variant="caption" color="textSecondary" userText>
              {domain}
            </Text>
          </View>
          {discountBadge}
        </View>
      </Touchable>
      <Text variant="caption" color="textSecondary">
        {t('place.booking.commission', { name: creator.displayName })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: 6 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  fill: { flex: 1 },
  text: { flexShrink: 1 },
}));
