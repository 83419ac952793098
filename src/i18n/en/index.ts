import { common } from './common';
import { explore } from './explore';
import { location } from './location';
import { mapDetail } from './mapDetail';
import { place } from './place';

export const en = {
  common,
  explore,
  location,
  mapDetail,
  place,
};
