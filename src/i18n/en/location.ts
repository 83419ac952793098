export const location = {
  undetermined: {
    title: 'See what people love near you',
    message:
      'Your location finds nearby places and travel times. It is rounded before it leaves your phone, and never stored or sold.',
    action: 'Use my location',
  },
  denied: {
    title: 'Location is off',
    message: 'Allow location to see places near you and how far they are.',
    action: 'Allow location',
  },
  blocked: {
    title: 'Location is off',
    message: 'To see places near you, allow location for Fondmap in Settings.',
    action: 'Open Settings',
  },
  unavailable: {
    title: 'We can’t find you',
    message: 'Check that your phone’s location services are on, then try again.',
    action: 'Try again',
  },
  notNow: 'Not now',
} as const;
