import { z } from 'zod';

import { ScopedStorage, type KeyValueStorage } from './scopedStorage';

const valuesSchema = z.record(z.string(), z.union([z.string(), z.number(), z.null()]));

const draftSchema = z.object({
  /** The id that a new record gets, kept so that a retry after a restart adds no duplicate. */
  id: z.string(),
  /** The server's values that the user started from. */
  baseValues: valuesSchema,
  values: valuesSchema,
});

export type DraftValues = z.infer<typeof valuesSchema>;
export type Draft = z.infer<typeof draftSchema>;

/** One form's unsaved input. It lies in the account's storage scope, which sign-out deletes. */
export class DraftStore {
  private readonly storage: ScopedStorage;
  private readonly key: string;

  constructor(storage: KeyValueStorage, accountId: string, formKey: string) {
    this.storage = new ScopedStorage(storage, accountId);
    this.key = `draft.${formKey}`;
  }

  /** Resolves to null when there is no draft, and rejects when storage cannot be read. */
  async read(): Promise<Draft | null> {
    const text = await this.storage.readOptional(this.key);
    return text === null ? null : draftSchema.parse(JSON.parse(text));
  }

  write(draft: Draft): Promise<void> {
    return this.storage.write([[this.key, JSON.stringify(draft)]]);
  }

  remove(): Promise<void> {
    return this.storage.remove([this.key]);
  }
}

export function listChangedFields<Values extends DraftValues>(first: Values, second: Values) {
  return Object.keys(first).filter((field) => first[field] !== second[field]);
}

/**
 * Moves a draft onto `savedValues`, the server's newer ones. A field that the user has not changed
 * takes the server's value. A field that both changed keeps the user's value and its old base.
 */
export function rebaseDraft<Values extends DraftValues>(
  baseValues: Values,
  values: Values,
  savedValues: Values,
): { baseValues: Values; values: Values } {
  const editedFields = listChangedFields(savedValues, values).filter(
    (field) => values[field] !== baseValues[field],
  );
  const selectEdited = (source: Values) =>
    Object.fromEntries(editedFields.map((field) => [field, source[field]]));
  return {
    baseValues: { ...savedValues, ...selectEdited(baseValues) },
    values: { ...savedValues, ...selectEdited(values) },
  };
}
