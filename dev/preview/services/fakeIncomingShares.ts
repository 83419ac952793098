import type { IncomingShares } from '../../../src/services/incomingShares';

const SHARE_EVENT = 'fondmap:share';

/** Acts as another app that shares `text` to Fondmap. */
export function simulateShare(text: string): void {
  window.dispatchEvent(new MessageEvent(SHARE_EVENT, { data: text }));
}

export const fakeIncomingShares: IncomingShares = {
  subscribe(listener) {
    const handleEvent = (event: Event) => listener((event as MessageEvent<string>).data);
    window.addEventListener(SHARE_EVENT, handleEvent);
    return () => window.removeEventListener(SHARE_EVENT, handleEvent);
  },
};
