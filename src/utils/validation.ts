import { z } from 'zod';

import { i18n } from '../i18n';
import { countCharacters } from './text';

/** A schema for trimmed text of at most `limit` Unicode scalar values, with translated messages. */
export function createTextSchema(limit: number, { required = false } = {}) {
  return z
    .string()
    .trim()
    .refine((text) => !required || text !== '', {
      error: () => i18n.t('common.validation.required'),
    })
    .refine((text) => countCharacters(text) <= limit, {
      error: () => i18n.t('common.validation.tooLong', { limit }),
    });
}
