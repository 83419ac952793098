import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ForwardJob } from '../../api/forwards';
import { getSourceIcon, getSourceTitle } from '../../components/forwards/forwardEntries';
import { PlaceMap, type MapPin } from '../../components/map';
import { Card, Icon, Text, Touchable } from '../../components/ui';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { MIN_TOUCH_SIZE, spacing } from '../../styles';

/** The map's share of the window's height. */
export const MAP_HEIGHT_RATIO = 0.2;

/** Names the source, and opens it in its own app when it has a web link. */
export function SourceLine({ job }: { job: ForwardJob }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const title = getSourceTitle(job);
  const webUrl = job.sourceUrl?.startsWith('http') ? job.sourceUrl : null;
  const content = (
    <>
      <Icon name={getSourceIcon(job)} size={22} />
      <Text variant="caption" userText numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </>
  );
  if (webUrl === null) return <View style={styles.line}>{content}</View>;
  return (
    <Touchable
      accessibilityRole="link"
      accessibilityLabel={t('forwards.review.openSource', { title })}
      onPress={() => openUrl(webUrl)}
      style={styles.line}
    >
      {content}
      <Icon name="open-outline" size={16} color="textSecondary" />
    </Touchable>
  );
}

export function SourceCard({ job, pins }: { job: ForwardJob; pins: MapPin[] }) {
  const height = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  return (
    <Card padded={false}>
      {pins.length > 0 && <PlaceMap isStatic points={pins} style={{ height }} />}
      <SourceLine job={job} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
