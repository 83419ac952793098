import { flattenPages } from '../../api';
import { usePendingForwards } from '../../contexts/PendingForwardsContext';
import { useForwardList } from '../../hooks/useForwards';
import { buildForwardEntries } from './forwardEntries';

export function useForwardEntries() {
  const { pendingForwards } = usePendingForwards();
  const query = useForwardList();
  const jobs = query.data ? flattenPages(query.data) : [];
  return { query, entries: buildForwardEntries(pendingForwards, jobs) };
}
