import { account } from './account';
import { browse } from './browse';
import { common } from './common';
import { explore } from './explore';
import { forwards } from './forwards';
import { legal } from './legal';
import { library } from './library';
import { location } from './location';
import { mapDetail } from './mapDetail';
import { pickers } from './pickers';
import { place } from './place';
import { store } from './store';

export const en = {
  account,
  browse,
  common,
  explore,
  forwards,
  legal,
  library,
  location,
  mapDetail,
  pickers,
  place,
  store,
};
