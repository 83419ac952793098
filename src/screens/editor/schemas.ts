import { z } from 'zod';

import type { MapDetail, Place } from '../../api';
import { textLimits } from '../../constants/limits';
import { i18n } from '../../i18n';
import { categories } from '../../styles';
import { removeFormatCharacters } from '../../utils/text';
import { createTextSchema } from '../../utils/validation';

const URL_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d)/i;
/** A host with a dot and no credentials, then anything without white space. */
const HTTPS_URL = /^https:\/\/[^\s/?#@.]+(\.[^\s/?#@.]+)+([/?#]\S*)?$/i;

/** Adds the scheme that people leave out, and drops the direction marks that pasting brings. */
function normalizeUrl(text: string): string {
  const url = removeFormatCharacters(text).trim();
  return url === '' || URL_SCHEME.test(url) ? url : `https://${url}`;
}

function createOptionalTextSchema(limit: number) {
  return createTextSchema(limit).transform((text) => text || null);
}

export const mapSchema = z.object({
  title: createTextSchema(textLimits.mapTitle, { required: true }),
  countryCode: z.string().min(1, { error: () => i18n.t('editor.map.countryRequired') }),
  description: createOptionalTextSchema(textLimits.mapDescription),
});

export function getMapValues(map?: MapDetail): z.input<typeof mapSchema> {
  return {
    title: map?.title ?? '',
    countryCode: map?.countryCode ?? '',
    description: map?.description ?? '',
  };
}

/** Every place of a public map needs a note. */
export function createPlaceSchema({ isNoteRequired }: { isNoteRequired: boolean }) {
  const coordinate = z.number().nullable().pipe(z.number());
  return z.object({
    name: createTextSchema(textLimits.placeName, { required: true }),
    lat: coordinate,
    lng: coordinate,
    address: createOptionalTextSchema(textLimits.address),
    category: z.enum(categories),
    note: createTextSchema(textLimits.note).refine((note) => !isNoteRequired || note !== '', {
      error: () => i18n.t('editor.errors.note_required'),
    }),
    bookingUrl: z
      .string()
      .transform(normalizeUrl)
      .refine((url) => url === '' || HTTPS_URL.test(url), {
        error: () => i18n.t('editor.place.invalidBookingUrl'),
      })
      .pipe(createOptionalTextSchema(textLimits.url)),
    discountText: createOptionalTextSchema(textLimits.discountText),
  });
}

export type PlaceValues = z.input<ReturnType<typeof createPlaceSchema>>;

export function getPlaceValues(place?: Place): PlaceValues {
  return {
    name: place?.name ?? '',
    lat: place?.lat ?? null,
    lng: place?.lng ?? null,
    address: place?.address ?? '',
    category: place?.category ?? 'other',
    note: place?.note ?? '',
    bookingUrl: place?.bookingUrl ?? '',
    discountText: place?.discountText ?? '',
  };
}
