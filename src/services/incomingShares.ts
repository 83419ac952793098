import { addEventListener as addLinkListener } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState } from 'react-native';

export interface IncomingShares {
  /**
   * Calls `listener` with each text that another app shares to Fondmap, including one that launched
   * it. Returns the unsubscribe function.
   */
  subscribe(listener: (text: string) => void): () => void;
}

export const systemIncomingShares: IncomingShares = {
  subscribe(listener) {
    function deliverPayloads() {
      // An app can share a title and a URL as separate payloads; the URL goes last.
      const payloads = getSharedPayloads();
      if (payloads.length === 0) return;
      clearSharedPayloads();
      const texts = payloads.filter((payload) => payload.shareType !== 'url');
      const urls = payloads.filter((payload) => payload.shareType === 'url');
      listener([...texts, ...urls].map((payload) => payload.value).join('\n'));
    }

    const subscriptions = [
      addLinkListener('url', deliverPayloads),
      AppState.addEventListener('change', (state) => state === 'active' && deliverPayloads()),
    ];
    deliverPayloads();
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
