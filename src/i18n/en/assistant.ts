export const assistant = {
  title: 'Assistant',
  open: 'Ask the assistant',
  welcome: {
    title: 'What are you in the mood for?',
    message: 'Describe a place in English or Hebrew. Every answer is a creator’s own pick.',
  },
  examples: {
    rooftop: 'Quiet rooftop bar',
    pastry: 'Pastries in Lisbon',
    waterfall: 'A waterfall in Indonesia',
  },
  suggestions: {
    sunset: 'Sunset spot',
    breakfast: 'Breakfast',
    coffee: 'Good coffee',
    wine: 'Wine bar',
    garden: 'Lovely garden',
    museum: 'Museum',
  },
  newChat: 'New chat',
  nearMe: 'Near me',
  placeholder: 'Describe a place…',
  send: 'Send',
  searching: 'Reading creators’ notes…',
  found: {
    nearby_one: 'One creator pick near you.',
    nearby_other: '{{count}} creator picks near you.',
    destination_one: 'One creator pick for “{{destination}}”.',
    destination_other: '{{count}} creator picks for “{{destination}}”.',
    worldwide_one: 'One creator pick from around the world.',
    worldwide_other: '{{count}} creator picks from around the world.',
  },
  partialMatch_one: 'No pick matches all of that. This one comes close.',
  partialMatch_other: 'No pick matches all of that. These come close.',
  noMatch: {
    nearby: 'No creator picks match that near you. Try a wider area, or other words.',
    destination:
      'No creator picks match that for “{{destination}}”. Try a wider area, or other words.',
    worldwide:
      'No creator picks match that yet. Try fewer words, such as the kind of place and one thing you’d like.',
  },
  widen: 'Search everywhere',
} as const;
