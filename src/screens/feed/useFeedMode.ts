import { useState } from 'react';

import { useLocation } from '../../contexts/LocationContext';
import { useLocationPrompt } from '../../hooks/useLocationPrompt';
import type { Coordinates } from '../../utils/geo/coordinates';

export type FeedMode = 'near' | 'worldwide';

/** The Near me / Worldwide switch. It starts on Near me, which falls back without a position. */
export function useFeedMode() {
  const { roundedPosition, problem } = useLocation();
  const promptForLocation = useLocationPrompt();
  const [selectedMode, setSelectedMode] = useState<FeedMode>('near');
  const [passIndex, setPassIndex] = useState(0);
  const [isNoticeDismissed, setIsNoticeDismissed] = useState(false);
  // Held for a whole pass, so that walking does not reorder the pages.
  const [center, setCenter] = useState<Coordinates | null>(null);
  if (selectedMode === 'near' && center === null && roundedPosition) setCenter(roundedPosition);
  const isFallback = selectedMode === 'near' && center === null && problem !== null;

  function restartFeed() {
    setCenter(null);
    setPassIndex(passIndex + 1);
  }

  function selectMode(nextMode: FeedMode) {
    setSelectedMode(nextMode);
    setIsNoticeDismissed(false);
    if (nextMode === 'near' && problem !== null) void promptForLocation();
    if (!isFallback) restartFeed();
  }

  return {
    mode: isFallback ? 'worldwide' : selectedMode,
    /** Null in Worldwide, and in Near me until the position is known. */
    center,
    passIndex,
    /** Why Near me fell back, until the user dismisses the notice. */
    locationProblem: isFallback && !isNoticeDismissed ? problem : null,
    dismissNotice: () => setIsNoticeDismissed(true),
    selectMode,
    restart: restartFeed,
  };
}
