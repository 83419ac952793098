import { getStateFromPath } from '@react-navigation/native';

import { createLinking } from './linking';

const { config } = createLinking('https://api.example.com');

test.each([
  ['/m/AbC123', { shareToken: 'AbC123' }],
  ['/maps/map-1/page', { mapId: 'map-1' }],
])('%s opens Map Detail above the tabs', (path, params) => {
  expect(getStateFromPath(path, config).routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'MapDetail', params },
  ]);
});
