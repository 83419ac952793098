import { getErrorMessage } from '../../i18n';
import { Notice } from './Notice';

/** Shows why a form was not saved; renders nothing without an error. */
export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}
