import { ApiError } from '../api/errors';
import { en } from './en';
import { i18n } from './instance';

/** Returns the user's text for `error`. Each area translates its codes under its `errors` key. */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('common.unexpectedError');
  const keys = Object.keys(en).map((area) => `${area}.errors.${error.code}`);
  return i18n.t(keys, { defaultValue: getStatusMessage(error.status) });
}

function getStatusMessage(status: number | null): string {
  switch (status) {
    case 400:
    case 422:
      return i18n.t('common.statusErrors.invalid');
    case 401:
      return i18n.t('common.statusErrors.unauthorized');
    case 403:
      return i18n.t('common.statusErrors.forbidden');
    case 404:
      return i18n.t('common.statusErrors.notFound');
    case 409:
      return i18n.t('common.statusErrors.conflict');
    case 413:
      return i18n.t('common.statusErrors.tooLarge');
    case 429:
      return i18n.t('common.statusErrors.rateLimited');
    default:
      return i18n.t('common.statusErrors.server');
  }
}
