import { common } from './common';

export const he = {
  common,
};
