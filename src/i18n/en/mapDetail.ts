export const mapDetail = {
  expandList: 'Expand the list',
  showMap: 'Show the map',
  showAllPlaces: 'Show all places',
  showOnMap: 'Show {{name}} on the map',
  empty: { title: 'No places yet', message: 'Places added to this map will appear here.' },
  unavailable: {
    title: 'Map not available',
    message: 'Its owner deleted it or stopped sharing it.',
    action: 'Explore other maps',
  },
} as const;
