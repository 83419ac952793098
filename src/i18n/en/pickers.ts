export const pickers = {
  place: {
    searchPlaceholder: 'Search by name or address',
    prompt: 'Where is it?',
    dropHint: 'Choose a search result, or tap the map to drop a pin.',
    droppedPin: 'Dropped pin',
    adjustHint: 'Drag the pin to adjust it.',
    noResults: 'Nothing by that name. Try another spelling, or tap the map to drop a pin.',
    attribution: '© OpenStreetMap contributors, GeoNames',
    confirm: 'Use this spot',
  },
  country: {
    title: 'Choose a country',
    searchPlaceholder: 'Search countries',
    noResults: 'No country by that name. Try another spelling.',
  },
  map: {
    title: 'Add to a map',
    newMap: 'New map',
    titleLabel: 'Title',
    privateHint: 'Only you can see it until you share it.',
    create: 'Create map',
  },
} as const;
