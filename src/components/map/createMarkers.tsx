import { i18n } from '../../i18n';
import type { LibrarySnapshot } from '../../offline/snapshot';
import type { MapMarker } from '../../services/map/types';
import { getCategoryStyle, type Theme } from '../../styles';
import type { Cluster } from '../../utils/geo/cluster';
import type { Coordinates } from '../../utils/geo/coordinates';
import { BubbleView, MARKER_SIZE, PinView, type PinMark } from './MarkerViews';
import { isPin, type MapPoint } from './types';

export interface ClusterMarker extends MapMarker {
  cluster: Cluster<MapPoint>;
}

function getPinMark({ id }: { id: string }, items: LibrarySnapshot['items']): PinMark | undefined {
  if (items.visits.has(id)) return 'visited';
  return items.savedPlaces.has(id) ? 'saved' : undefined;
}

export function createClusterMarker(
  cluster: Cluster<MapPoint>,
  selectedId: string | null | undefined,
  theme: Theme,
  libraryItems: LibrarySnapshot['items'],
): ClusterMarker {
  const { lat, lng, count, members } = cluster;
  const pin = members.find(isPin);
  const selectedPin = members
    .flatMap((member) => (isPin(member) ? member : (member.knownPin ?? [])))
    .find(({ id }) => id === selectedId);
  const marker = { lat, lng, cluster, size: MARKER_SIZE, zIndex: selectedPin ? 1 : 0 };

  if (pin && count === 1) {
    const mark = getPinMark(pin, libraryItems);
    return {
      ...marker,
      key: [
        pin.id,
        pin.name,
        pin.category,
        pin.number,
        pin === selectedPin,
        mark,
        mark && theme.scheme,
      ].join(),
      accessibilityLabel: mark ? `${pin.name}, ${i18n.t(`library.${mark}`)}` : pin.name,
      content: <PinView pin={pin} mark={mark} isSelected={pin === selectedPin} theme={theme} />,
    };
  }
  const highlightColor = selectedPin && getCategoryStyle(selectedPin.category).color;
  return {
    ...marker,
    key: [lat, lng, count, highlightColor, theme.scheme].join(),
    accessibilityLabel: i18n.t('common.placeCount', { count }),
    content: (
      <BubbleView
        count={count}
        highlightColor={highlightColor}
        isOutlined={pin?.number !== undefined}
        theme={theme}
      />
    ),
  };
}

export function createDraftMarker({ lat, lng }: Coordinates, theme: Theme): MapMarker {
  return {
    lat,
    lng,
    key: 'draft',
    size: MARKER_SIZE,
    zIndex: 2,
    isDraggable: true,
    accessibilityLabel: i18n.t('place.droppedPin'),
    content: <PinView pin={{ category: 'other' }} isSelected theme={theme} />,
  };
}
