import type { MapMarker } from './types';

/**
 * The `memo` comparison of a marker component. The key covers everything about a marker except its
 * label, its position and its drag handler.
 */
export function isSameMarker(
  { marker: previous }: { marker: MapMarker },
  { marker: next }: { marker: MapMarker },
): boolean {
  return (
    !next.isDraggable &&
    previous.key === next.key &&
    previous.accessibilityLabel === next.accessibilityLabel &&
    previous.lat === next.lat &&
    previous.lng === next.lng
  );
}
