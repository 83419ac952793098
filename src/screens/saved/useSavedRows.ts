import { useDeferredValue, useMemo, useState } from 'react';

import { useLibrarySnapshot } from '../../contexts/LibraryContext';
import { useLocation } from '../../contexts/LocationContext';
import type { Collection } from '../../offline/types';
import {
  createRows,
  filterRows,
  searchRows,
  sortRowsByDistance,
  type Filters,
  type SortOrder,
} from './savedRows';

/** The rows of one tab, with the filters, search text and sort order that all tabs share. */
export function useSavedRows(collection: Collection) {
  const snapshot = useLibrarySnapshot();
  const { position } = useLocation();
  const [filters, setFilters] = useState<Filters>({});
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState<SortOrder>('date');
  const deferredQuery = useDeferredValue(query);
  const origin = sortOrder === 'distance' ? position : null;

  const allRows = useMemo(() => createRows(snapshot, collection), [snapshot, collection]);
  const rows = useMemo(() => {
    const matchingRows = searchRows(filterRows(allRows, filters), deferredQuery);
    return origin ? sortRowsByDistance(matchingRows, origin) : matchingRows;
  }, [allRows, filters, deferredQuery, origin]);

  function clearFilters() {
    setFilters({});
    setQuery('');
  }

  return {
    allRows,
    rows,
    filters,
    setFilters,
    clearFilters,
    query,
    setQuery,
    sortOrder,
    setSortOrder,
  };
}
