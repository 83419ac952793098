import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import type { Place } from '../../api';
import { UploadStatus } from '../../components/media/UploadStatus';
import {
  Icon,
  IconButton,
  Photo,
  Text,
  Touchable,
  useIsLargeText,
  type MenuAction,
} from '../../components/ui';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '../../styles';
import { playHaptic } from '../../utils/haptics';

const DRAG_DELAY_MS = 100;

interface EditorPlaceRowProps {
  place: Place;
  index: number;
  /** Offered to screen readers on the row; `onOpenMenu` shows the same ones. */
  actions: MenuAction[];
  onEdit: () => void;
  onOpenMenu: () => void;
}

export function EditorPlaceRow({ place, index, actions, onEdit, onOpenMenu }: EditorPlaceRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const drag = useReorderableDrag();
  const isStacked = useIsLargeText();

  function startDrag() {
    playHaptic('impact');
    drag();
  }

  return (
    <View testID="editor-place" style={styles.cell}>
      <View style={styles.card}>
        <Touchable
          aria-hidden
          tabIndex={-1}
          accessibilityLabel=""
          testID="drag-handle"
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={startDrag}
          style={styles.handle}
        >
          <Icon name="reorder-two" color="outline" />
        </Touchable>
        <Touchable
          accessibilityLabel={t('editor.editPlaceLabel', { name: place.name })}
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
          onPress={onEdit}
          onLongPress={startDrag}
          style={[styles.body, isStacked && styles.stacked]}
        >
          <Photo
            media={place.media[0]}
            category={place.category}
            iconSize={22}
            style={styles.thumbnail}
          >
            <View style={styles.numberBadge}>
              <Text variant="tab" align="center" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
          </Photo>
          <View style={styles.text}>
            <Text variant="bodyStrong" userText numberOfLines={2}>
              {place.name}
            </Text>
            {place.note ? (
              <Text variant="noteSmall" color="textSecondary" userText numberOfLines={2}>
                {place.note}
              </Text>
            ) : (
              <Text variant="captionStrong" color="accent">
                {t('editor.addNote')}
              </Text>
            )}
            <UploadStatus placeId={place.id} />
          </View>
        </Touchable>
        <IconButton
          icon="ellipsis-vertical"
          iconSize={18}
          color="textSecondary"
          accessibilityLabel={t('editor.placeMenuLabel', { name: place.name })}
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  cell: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  thumbnail: { width: 60, height: 60, borderRadius: radii.thumbnail },
  numberBadge: {
    position: 'absolute',
    top: 3,
    start: 3,
    minWidth: 18,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
}));
