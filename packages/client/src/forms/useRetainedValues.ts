import { useCallback, useEffect, useState } from 'react';
import * as v from 'valibot';
import { useUserStorage } from '../session';
import { useDiscardOnLeave } from './useDiscardOnLeave';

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

  useDiscardOnLeave(storageKey);

  const updateValues = useCallback((changes: Partial<Values> | ((current: Values) => Partial<Values>)) => {
    setValues((current) => ({ ...current, ...(typeof changes === 'function' ? changes(current) : changes) }));
  }, []);
  return [values, updateValues] as const;
}
