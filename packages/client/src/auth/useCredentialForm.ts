import { useState } from 'react';

/** Field errors appear at the first submission, and from then on follow the input. Nothing is persisted. */
export function useCredentialForm<Field extends string>(
  initialValues: Record<Field, string>,
  findErrors: (values: Record<Field, string>) => Record<Field, string | null>,
) {
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = findErrors(values);
  return {
    values,
    getFieldProps: (field: Field) => ({
      value: values[field],
      error: isSubmitted ? errors[field] : null,
      onChangeText: (text: string) => setValues((previousValues) => ({ ...previousValues, [field]: text })),
    }),
    validateFields: (): boolean => {
      setIsSubmitted(true);
      return Object.values(errors).every((error) => error === null);
    },
  };
}
