import { getErrorMessage } from '../../i18n';
import { useSnackbar } from './SnackbarProvider';

/** Returns a function that shows the user's text for `error` in the snackbar. */
export function useErrorSnackbar(): (error: unknown) => void {
  const showSnackbar = useSnackbar();
  return (error) => showSnackbar({ message: getErrorMessage(error) });
}
