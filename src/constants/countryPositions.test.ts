import { countryCodes } from '../i18n';
import { countryPositions } from './countryPositions';

test('every country that a map can have has a position', () => {
  expect(countryCodes.filter((code) => !countryPositions[code])).toEqual([]);
});
