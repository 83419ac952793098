import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { textLimits } from '../constants/limits';
import { usePendingForwards } from '../contexts/PendingForwardsContext';
import { getErrorMessage } from '../i18n';
import { useServices } from '../services/ServicesContext';
import { containsLink, findFondmapLink } from '../utils/links';
import { countCharacters } from '../utils/text';

/**
 * Returns `forwardText`, which opens Forward Review, or the map of a Fondmap link. It resolves to
 * null, or to the message that says why the text was not taken. An open review switches to
 * the new link, unless `keepsOpenReview` puts a second one above it.
 */
export function useForwardText({ keepsOpenReview = false } = {}): (
  text: string,
  caption?: string,
) => Promise<string | null> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { apiUrl } = useServices();
  const { addPendingForward } = usePendingForwards();

  return async (rawText, caption) => {
    const text = rawText.trim();
    const limit = textLimits.caption;
    if (countCharacters(text) > limit) return t('common.validation.tooLong', { limit });
    if (!containsLink(text)) return t('forwards.paste.noLink');

    const mapParams = findFondmapLink(text, apiUrl);
    if (mapParams) {
      navigation.navigate('MapDetail', mapParams);
      return null;
    }
    try {
      const pendingId = await addPendingForward(text, caption);
      if (pendingId === null) return t('forwards.paste.tooManyWaiting');
      if (keepsOpenReview) navigation.dispatch(StackActions.push('ForwardReview', { pendingId }));
      else navigation.navigate('ForwardReview', { pendingId });
      return null;
    } catch (error) {
      return getErrorMessage(error);
    }
  };
}
