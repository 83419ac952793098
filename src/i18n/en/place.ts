export const place = {
  distance: { meters: '{{value}} m', kilometers: '{{value}} km' },
  duration: {
    minutes: '~{{minutes}} min',
    hours: '~{{hours}} h',
    hoursAndMinutes: '~{{hours}} h {{minutes}} min',
  },
  travelMode: { walking: '{{duration}} on foot', driving: '{{duration}} by car' },
  droppedPin: 'Dropped pin',
  openMap: 'Open map',
  credit: 'Found thanks to {{name}}',
  copyAddress: 'Copy address',
  addressCopied: 'Address copied',
  directions: 'Directions',
  directionsApps: { apple: 'Apple Maps', google: 'Google Maps', waze: 'Waze' },
  linkFailed: 'We couldn’t open that link.',
  booking: {
    title: 'Book ahead',
    commission: '{{name}} may earn a commission.',
  },
  media: {
    viewPhoto: 'View photo {{number}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    mute: 'Mute',
    unmute: 'Turn sound on',
    play: 'Play video',
    pause: 'Pause video',
  },
  unavailable: {
    title: 'Place not available',
    message: 'It was removed, or its map is no longer shared.',
  },
} as const;
