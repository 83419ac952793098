import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, Button, Icon, IconButton, SegmentedControl, Text } from '../../components/ui';
import { useIsOnline } from '../../contexts/ConnectivityContext';
import { useLocation, type LocationProblem } from '../../contexts/LocationContext';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '../../styles';
import type { FeedMode } from './useFeedMode';

/** Excludes the top safe area. */
export const FEED_TOOLBAR_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;

interface FeedToolbarProps {
  mode: FeedMode;
  locationProblem: LocationProblem | null;
  selectMode(mode: FeedMode): void;
  dismissNotice(): void;
}

export function FeedToolbar(props: FeedToolbarProps) {
  const { mode, locationProblem, selectMode, dismissNotice } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { requestLocation } = useLocation();
  return (
    <View style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
      <SegmentedControl
        variant="media"
        style={styles.modes}
        value={mode}
        onChange={selectMode}
        options={[
          { value: 'near', label: t('feed.modes.near') },
          { value: 'worldwide', label: t('feed.modes.worldwide') },
        ]}
      />
      {!isOnline && (
        <Badge tone="accent" icon="cloud-offline-outline" label={t('common.offline.banner')} />
      )}
      {locationProblem && isOnline && (
        <View style={styles.notice}>
          <View style={styles.noticeIcon}>
            <Icon name="location-outline" size={20} color="primary" />
          </View>
          <View style={styles.noticeBody}>
            <Text accessibilityRole="alert" variant="caption">
              {t('feed.locationNotice')}
            </Text>
            <Button
              compact
              variant="text"
              label={t(`location.${locationProblem}.action`)}
              onPress={requestLocation}
              style={styles.noticeAction}
            />
          </View>
          <IconButton
            icon="close"
            iconSize={18}
            color="textSecondary"
            accessibilityLabel={t('common.close')}
            onPress={dismissNotice}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  toolbar: {
    pointerEvents: 'box-none',
    position: 'absolute',
    start: SCREEN_MARGIN,
    end: SCREEN_MARGIN,
    alignItems: 'center',
    gap: spacing.sm,
  },
  modes: { borderWidth: StyleSheet.hairlineWidth, borderColor: colors.outline },
  notice: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  noticeIcon: { padding: spacing.md, paddingEnd: spacing.sm },
  noticeBody: { flex: 1, alignItems: 'flex-start', paddingTop: spacing.md },
  noticeAction: { marginTop: -spacing.xs, paddingHorizontal: 0 },
}));
