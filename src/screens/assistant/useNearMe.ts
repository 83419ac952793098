import { useState } from 'react';

import { useLocation } from '../../contexts/LocationContext';
import { useLocationPrompt } from '../../hooks/useLocationPrompt';

/** The state of the "near me" toggle. It starts on when the app already has the user's position. */
export function useNearMe() {
  const { status, problem, roundedPosition } = useLocation();
  const promptForLocation = useLocationPrompt();
  const [isEnabled, setIsEnabled] = useState(true);
  const [hasPrompted, setHasPrompted] = useState(false);
  const position = isEnabled ? roundedPosition : null;

  async function toggleNearMe() {
    setIsEnabled(position === null);
    if (roundedPosition) return;
    await promptForLocation();
    setHasPrompted(true);
  }

  return {
    /** Null while the toggle is off. */
    position,
    isLocating: isEnabled && status === 'loading',
    /** Why the toggle stayed off after the user pressed it. */
    problem: hasPrompted && problem !== 'undetermined' ? problem : null,
    toggle: toggleNearMe,
    dismissProblem: () => setHasPrompted(false),
  };
}
