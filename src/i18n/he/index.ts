import { account } from './account';
import { assistant } from './assistant';
import { browse } from './browse';
import { common } from './common';
import { editor } from './editor';
import { explore } from './explore';
import { feed } from './feed';
import { forwards } from './forwards';
import { legal } from './legal';
import { library } from './library';
import { location } from './location';
import { mapDetail } from './mapDetail';
import { media } from './media';
import { myMaps } from './myMaps';
import { pickers } from './pickers';
import { place } from './place';
import { sharing } from './sharing';
import { social } from './social';
import { store } from './store';
import { welcome } from './welcome';

export const he = {
  account,
  assistant,
  browse,
  common,
  editor,
  explore,
  feed,
  forwards,
  legal,
  library,
  location,
  mapDetail,
  media,
  myMaps,
  pickers,
  place,
  sharing,
  social,
  store,
  welcome,
};
