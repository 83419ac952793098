import { useMemo } from 'react';

import { flattenPages, type MapSummary } from '../../api';
import { useLibrarySelector } from '../../contexts/LibraryContext';
import { useSession } from '../../contexts/SessionContext';
import { useOwnMaps } from '../../hooks/useOwnMaps';
import { toMedia, type MapCard } from '../../offline/cards';

export type OwnMap = Pick<
  MapSummary,
  'id' | 'title' | 'countryCode' | 'owner' | 'placeCount' | 'covers' | 'visibility' | 'updatedAt'
>;

function listStoredMaps(cards: Iterable<MapCard>, accountId: string | undefined): OwnMap[] {
  return [...cards]
    .flatMap(({ id, isAvailable, summary }) =>
      isAvailable && summary && summary.owner.id === accountId
        ? [{ ...summary, id, covers: summary.covers.map(toMedia) }]
        : [],
    )
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}

/** The server's list of the user's maps, or the phone's copy until that arrives. */
export function useOwnMapList() {
  const accountId = useSession().account?.id;
  const query = useOwnMaps();
  const cards = useLibrarySelector(({ mapCards }) => mapCards);
  const maps = useMemo(() => {
    if (query.data) return flattenPages(query.data);
    const storedMaps = listStoredMaps(cards.values(), accountId);
    return storedMaps.length > 0 ? storedMaps : undefined;
  }, [query.data, cards, accountId]);
  return { query, maps };
}
