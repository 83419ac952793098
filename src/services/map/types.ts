import type { ComponentType, ReactElement, Ref } from 'react';

import type { Camera } from '../../utils/geo/camera';
import type { Coordinates } from '../../utils/geo/coordinates';
import type { MapPadding } from '../../utils/geo/viewport';

/** A square view that is centred on its coordinates. */
export interface MapMarker extends Coordinates {
  /** Identifies the marker and its appearance: `content` is drawn once for each key. */
  key: string;
  size: number;
  content: ReactElement;
  accessibilityLabel: string;
  zIndex?: number;
  isDraggable?: boolean;
}

export interface MapViewHandle {
  moveCamera(camera: Camera, options: { isAnimated: boolean }): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: Camera;
  colorScheme: 'light' | 'dark';
  /** Keeps the provider's logo and the camera's centre clear of overlays. */
  padding: MapPadding;
  markers: readonly MapMarker[];
  userPosition: Coordinates | null;
  /** False turns off panning and zooming. */
  isInteractive: boolean;
  /** Called when the camera comes to rest. */
  onCameraChange(camera: Camera): void;
  onPress?(coordinates: Coordinates): void;
  onMarkerPress(key: string): void;
  onMarkerDragEnd?(coordinates: Coordinates): void;
}

/** A north-up map that fills its parent. Screens use it through `PlaceMap`. */
export type MapViewComponent = ComponentType<MapViewProps>;
