import { useEffect, useEffectEvent } from 'react';

import { useForwardText } from '../../hooks/useForwardText';
import { useServices } from '../../services/ServicesContext';
import { useSnackbar } from '../feedback';

/** Forwards what other apps share to Fondmap. Mount it after the navigator. */
export function IncomingShareListener() {
  const { incomingShares } = useServices();
  const forwardText = useForwardText({ keepsOpenReview: true });
  const showSnackbar = useSnackbar();

  const handleShare = useEffectEvent(async (text: string) => {
    const message = await forwardText(text);
    if (message !== null) showSnackbar({ message });
  });

  useEffect(() => incomingShares.subscribe((text) => void handleShare(text)), [incomingShares]);
  return null;
}
