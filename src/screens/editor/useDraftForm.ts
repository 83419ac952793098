import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';

import { useSnackbar } from '../../components/feedback';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import {
  listChangedFields,
  rebaseDraft,
  type Draft,
  type DraftStore,
  type DraftValues,
} from '../../offline/drafts';

export interface LoadedDraft {
  store: DraftStore;
  draft: Draft | null;
}

/**
 * A form whose input is stored on every change until `finish` or `discard`. When `savedValues`
 * change on the server, the user's input stays and `conflictingFields` names what both changed.
 */
export function useDraftForm<Values extends DraftValues, Output>(
  { store, draft }: LoadedDraft,
  schema: ZodType<Output, Values>,
  savedValues: Values,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [newId] = useState(() => draft?.id ?? randomUUID());
  const baseValues = useRef<Values>({ ...savedValues, ...draft?.baseValues });
  const [conflictingFields, setConflictingFields] = useState<string[]>([]);
  const [isRestored, setIsRestored] = useState(draft !== null);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const isFinished = useRef(false);
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues: { ...savedValues, ...draft?.values } as DefaultValues<Values>,
  });
  const disableDiscardGuard = useDiscardGuard(hasWriteFailed);

  const hasChanges = () => listChangedFields(savedValues, form.getValues()).length > 0;

  const handleChange = useEffectEvent(() => {
    if (isFinished.current) return;
    const fields = listChangedFields(savedValues, baseValues.current);
    setConflictingFields((current) => (`${current}` === `${fields}` ? current : fields));
    const operation = hasChanges()
      ? store.write({ id: newId, baseValues: baseValues.current, values: form.getValues() })
      : store.remove();
    operation.then(
      () => setHasWriteFailed(false),
      () => setHasWriteFailed(true),
    );
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => handleChange() }),
    [form],
  );

  const adoptSavedValues = useEffectEvent(() => {
    if (listChangedFields(savedValues, baseValues.current).length === 0) return;
    const rebased = rebaseDraft(baseValues.current, form.getValues(), savedValues);
    baseValues.current = rebased.baseValues;
    form.reset(rebased.values, { keepErrors: true });
  });
  const savedValuesKey = JSON.stringify(savedValues);
  useEffect(() => adoptSavedValues(), [savedValuesKey]);

  const announceKeptDraft = useEffectEvent(() => {
    if (isFinished.current || hasWriteFailed || !hasChanges()) return;
    showSnackbar({ message: t('editor.draft.kept') });
  });
  useEffect(() => navigation.addListener('beforeRemove', () => announceKeptDraft()), [navigation]);

  return {
    form,
    /** The id to create a new record with. */
    newId,
    isRestored,
    conflictingFields,
    discard() {
      setIsRestored(false);
      baseValues.current = savedValues;
      form.reset(savedValues);
    },
    /** Call it after the server has stored the input. */
    async finish() {
      isFinished.current = true;
      disableDiscardGuard();
      // A draft that stays equals the server's values, so it is harmless.
      await store.remove().catch(() => undefined);
    },
  };
}
