import { useToast } from '../session';

/** Returns mutation callbacks that report the result in a toast. */
export function useResultToasts(successMessage: string) {
  const { showSuccess, showError } = useToast();
  return { onSuccess: () => showSuccess(successMessage), onError: (error: unknown) => showError(error) };
}
