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

test.each(['/legal/unknown', '/continents/XX'])('%s opens no screen', (path) => {
  expect(getStateFromPath(path, config)).toBeUndefined();
});

test('a continent link opens its countries', () => {
  expect(getStateFromPath('/continents/EU', config).routes.at(-1).params).toEqual({
    continent: 'EU',
  });
});
