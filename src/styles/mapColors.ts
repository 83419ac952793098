const light = {
  land: '#F1ECE2',
  building: '#E8E0D0',
  park: '#D0E5C2',
  water: '#B2DEEC',
  road: '#FFFFFF',
  highway: '#FBF0D4',
  border: '#C9BEAA',
  label: '#566165',
  labelOutline: '#F6F3EE',
  userLocation: '#2F7DF6',
};

export type MapColors = typeof light;

const dark: MapColors = {
  land: '#0C161B',
  building: '#132027',
  park: '#122C25',
  water: '#0A3243',
  road: '#24363F',
  highway: '#3D4335',
  border: '#34474F',
  label: '#A5B3B9',
  labelOutline: '#0D171C',
  userLocation: '#5A9BFF',
};

/** The colours of the basemap in each colour scheme. */
export const mapColors = { light, dark };

/** Small enough to stay inside a marker's view, which the native map copies to a bitmap. */
export const MARKER_SHADOW = '0 1px 4px rgba(6, 16, 20, 0.35)';
