import type { ReactNode, SubmitEvent } from 'react';
import { flushSync } from 'react-dom';

interface FormProps {
  /** Receives the `name` of the button and validates. The first invalid field then receives the focus. */
  onSubmit: (buttonName: string | null) => void;
  onChange?: () => void;
  children: ReactNode;
}

export function Form({ onSubmit, onChange, children }: FormProps) {
  function handleSubmit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    const form = event.currentTarget;
    const buttonName = event.nativeEvent.submitter?.getAttribute('name') ?? null;
    // An invalid DateField has not reported its text, so the form state still holds an earlier date.
    if (!form.querySelector('[type="date"][aria-invalid="true"]')) flushSync(() => onSubmit(buttonName));
    form.querySelector<HTMLElement>('[aria-invalid="true"]')?.focus();
  }

  return (
    <form noValidate onSubmit={handleSubmit} onChange={onChange}>
      {children}
    </form>
  );
}
