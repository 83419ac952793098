import { account } from './account';
import { browse } from './browse';
import { common } from './common';
import { explore } from './explore';
import { legal } from './legal';
import { library } from './library';
import { location } from './location';
import { mapDetail } from './mapDetail';
import { place } from './place';

export const he = {
  account,
  browse,
  common,
  explore,
  legal,
  library,
  location,
  mapDetail,
  place,
};
