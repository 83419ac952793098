import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useId, useMemo, type ReactNode } from 'react';

import { QueryState } from '../../components/feedback';
import { Screen } from '../../components/ui';
import { DraftStore } from '../../offline/drafts';
import type { LoadedDraft } from './useDraftForm';

interface DraftGateProps {
  title: string;
  accountId: string;
  formKey: string;
  children: (loadedDraft: LoadedDraft) => ReactNode;
}

/** Renders a form once its draft has been read, so that nothing overwrites an unread draft. */
export function DraftGate({ title, accountId, formKey, children }: DraftGateProps) {
  const store = useMemo(
    () => new DraftStore(AsyncStorage, accountId, formKey),
    [accountId, formKey],
  );
  // The instance id makes each opening of the form read storage again.
  const query = useQuery({
    queryKey: ['drafts', accountId, formKey, useId()],
    queryFn: () => store.read(),
    staleTime: 'static',
  });

  if (query.data !== undefined) return children({ store, draft: query.data });
  return (
    <Screen title={title} leading="close">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
