export const sharing = {
  title: 'Share map',
  intro: 'Friends open the link in their browser. They need no app or account.',
  createLink: 'Create a link',
  copy: 'Copy link',
  copied: 'Copied',
  send: 'Send link',
  whoCanSee: 'Who can see it',
  visibility: {
    private: { name: 'Private', description: 'Only you' },
    shared: { name: 'Shared', description: 'Anyone with the link' },
    public: { name: 'Public', description: 'Everyone, in Explore, Search and the Feed' },
  },
  revoke: {
    title: 'Revoke the link?',
    message: 'The map becomes private. The link stops working, also for people who saved the map.',
    action: 'Revoke link',
  },
  publish: {
    title: 'Have you been to all these places?',
    message:
      'Fondmap shows only places that their creator visited and liked. Everyone will see the map, with your notes, photos and name.',
    action: 'Yes, publish',
  },
  unpublish: {
    title: 'Unpublish this map?',
    message:
      'It leaves Browse, Search and the Feed. Only people with its private link can open it.',
    action: 'Unpublish',
  },
  hide: {
    title: 'Unpublish and make it private?',
    message: 'It leaves Browse, Search and the Feed, and every link to it stops working.',
    action: 'Make private',
  },
  needsCreator: {
    title: 'Creators publish maps',
    message:
      'Add your name and a few words about yourself, so travellers know whose picks these are.',
    action: 'Become a creator',
  },
  needsPlace: {
    title: 'This map is still empty',
    message: 'Add at least one place before you publish it.',
    action: 'Add a place',
  },
  needsNotes: {
    title: 'Every place needs your note',
    message: 'Your notes are why people open a map. Start with {{name}}.',
    action: 'Write the note',
  },
  creator: {
    title: 'Become a creator',
    intro:
      'Publish your maps for travellers everywhere, with your own booking links and discounts.',
    ruleTitle: 'Only places you’ve been to',
    ruleMessage: 'Each one with a note in your own words.',
    readTerms: 'Read the terms',
    acceptTerms: 'I accept the terms for creators',
    termsRequired: 'Accept the terms to continue.',
    submit: 'Become a creator',
    done: 'You’re a creator. You can publish your maps now.',
  },
  errors: {
    creator_required: 'Become a creator in Profile to publish maps.',
    map_empty: 'Add at least one place before you publish.',
  },
} as const;
