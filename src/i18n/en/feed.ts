export const feed = {
  modes: { near: 'Near me', worldwide: 'Worldwide' },
  locationNotice: 'We don’t have your location, so you’re seeing places worldwide.',
  openMap: 'Open map',
  openPlace: 'Open {{name}}',
  saved: 'Saved',
  expandNote: 'Read more',
  collapseNote: 'Show less',
  mediaPosition: '{{number}} of {{total}}',
  mediaFailed: { photo: 'This photo didn’t load.', video: 'This video can’t play right now.' },
  goWorldwide: 'See places worldwide',
  startAgain: 'Back to the top',
  refresh: 'Refresh',
  empty: {
    near: {
      title: 'Nothing near you yet',
      message: 'No creator has shared photos within 25 km of here.',
    },
    worldwide: {
      title: 'Nothing here yet',
      message: 'Places appear here when creators publish maps with photos or videos.',
    },
  },
  end: {
    near: {
      title: 'That’s everything nearby',
      message: 'You’ve seen every place within 25 km. The rest of the world is one tap away.',
    },
    worldwide: {
      title: 'You’re all caught up',
      message: 'You’ve seen every place. New ones appear at the top.',
    },
  },
} as const;
