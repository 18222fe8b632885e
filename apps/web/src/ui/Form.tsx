import type { ReactNode } from 'react';

/** Moves the focus to the first invalid field instead of submitting. `onSubmit` receives the button's `name`. */
export function Form({ onSubmit, children }: { onSubmit: (buttonName: string | null) => void; children: ReactNode }) {
  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        const invalidField = event.currentTarget.querySelector<HTMLElement>('[aria-invalid="true"]');
        if (invalidField) invalidField.focus();
        else onSubmit(event.nativeEvent.submitter?.getAttribute('name') ?? null);
      }}
    >
      {children}
    </form>
  );
}
