import type { MapStyleElement } from 'react-native-maps';

import { mapColors, type MapColors } from '../../styles/mapColors';

/** Hides Google's points of interest, so that every place on the map is a person's pick. */
function createMapStyle(colors: MapColors): MapStyleElement[] {
  const createColorRule = (featureType: string, elementType: string, color: string) => ({
    featureType,
    elementType,
    stylers: [{ color }],
  });
  const createHiddenRule = (featureType: string, elementType: string) => ({
    featureType,
    elementType,
    stylers: [{ visibility: 'off' }],
  });
  return [
    createColorRule('all', 'geometry', colors.land),
    createColorRule('all', 'labels.text.fill', colors.label),
    createColorRule('all', 'labels.text.stroke', colors.labelOutline),
    createColorRule('administrative', 'geometry.stroke', colors.border),
    createColorRule('landscape.man_made', 'geometry.stroke', colors.building),
    createColorRule('poi.park', 'geometry', colors.park),
    createColorRule('road', 'geometry', colors.road),
    createColorRule('road.highway', 'geometry', colors.highway),
    createColorRule('transit.line', 'geometry', colors.border),
    createColorRule('water', 'geometry', colors.water),
    createHiddenRule('poi', 'labels'),
    createHiddenRule('road', 'labels.icon'),
    createHiddenRule('transit', 'labels'),
  ];
}

export const googleMapStyles = {
  light: createMapStyle(mapColors.light),
  dark: createMapStyle(mapColors.dark),
};
