export const welcome = {
  skip: 'Skip',
  next: 'Next',
  start: 'Start exploring',
  progress: 'Step {{number}} of {{total}}',
  discover: {
    title: 'Maps made by people',
    message: 'Every pin is a place that someone loved, with a note that says why.',
    sampleTitle: 'The corner café',
    sampleText: 'Take the window seat before ten.',
  },
  collect: {
    title: 'Saw it in a post?',
    message: 'Share a post or a maps link here, and its places land on your map.',
    sampleTitle: '3 places found',
    sampleText: 'From the post that you shared',
  },
  travel: {
    title: 'Take it with you',
    message: 'Saved maps open without a signal. Tick off places as you go.',
    sampleTitle: 'A slow weekend',
    sampleText: '2 of 4 visited',
  },
} as const;
