import type { MapStyleElement } from 'react-native-maps';

import { mapColors, type MapColors } from '../../styles/mapColors';

/** Hides Google's points of interest, so that every place on the map is a person's pick. */
function createMapStyle(colors: MapColors): MapStyleElement[] {
  const paint = (featureType: string, elementType: string, color: string) => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  const hide = (featureType: string, elementType: string) => ({
    featureType,
    elementType,
    stylers: [{ visibility: 'off' }],
  });
  return [
    paint('all', 'geometry', colors.land),
    paint('all', 'labels.text.fill', colors.label),
    paint('all', 'labels.text.stroke', colors.labelOutline),
    paint('administrative', 'geometry.stroke', colors.border),
    paint('landscape.man_made', 'geometry.stroke', colors.building),
    paint('poi.park', 'geometry', colors.park),
    paint('road', 'geometry', colors.road),
    paint('road.highway', 'geometry', colors.highway),
    paint('transit.line', 'geometry', colors.border),
    paint('water', 'geometry', colors.water),
    hide('poi', 'labels'),
    hide('road', 'labels.icon'),
    hide('transit', 'labels'),
  ];
}

export const googleMapStyles = {
  light: createMapStyle(mapColors.light),
  dark: createMapStyle(mapColors.dark),
};
