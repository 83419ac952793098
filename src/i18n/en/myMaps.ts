export const myMaps = {
  newMap: 'New map',
  import: 'Import a file',
  editLabel: 'Edit {{title}}',
  empty: {
    title: 'Start your first map',
    message: 'Collect the places you love, say why, and send the map to a friend.',
  },
  signedOut: {
    title: 'Make maps of your own',
    message: 'Sign in to collect the places you love, add your notes and share them by link.',
  },
} as const;
