import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { useClient, useUserStorage } from '../session';

interface RetainedValuesOptions<Values> {
  /** Holds the values of the last edited form only. */
  storageKey: string;
  /** Stored values are restored only into a form with the same id. */
  formId: string;
  schema: v.GenericSchema<Values>;
  createValues: () => NoInfer<Values>;
}

/** Form state that outlasts the idle timeout and a restart, and is discarded when the user leaves the form. */
export function useRetainedValues<Values extends object>({
  storageKey,
  formId,
  schema,
  createValues,
}: RetainedValuesOptions<Values>) {
  const { store } = useClient();
  const { drafts } = useUserStorage();
  const [initialValues] = useState(() => {
    const stored = v.safeParse(v.tuple([v.literal(formId), schema]), drafts.getItem(storageKey));
    return stored.success ? stored.output[1] : createValues();
  });
  const [values, setValues] = useState(initialValues);

  // The form works without its stored copy, so storage errors are ignored.
  useEffect(() => {
    if (values !== initialValues) drafts.setItem(storageKey, [formId, values]).catch(() => undefined);
  }, [drafts, storageKey, formId, values, initialValues]);

  useEffect(() => {
    const { epoch } = store.getState();
    return () => {
      if (store.getState().epoch === epoch) drafts.removeItem(storageKey).catch(() => undefined);
    };
  }, [store, drafts, storageKey]);

  const updateValues = (changes: Partial<Values>) => setValues((current) => ({ ...current, ...changes }));
  return [values, updateValues] as const;
}
