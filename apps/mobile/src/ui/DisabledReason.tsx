import { Text } from './Text';

/** Explains why the action below it is disabled. */
export function DisabledReason({ reason }: { reason: string | null | undefined }) {
  if (!reason) return null;
  return (
    <Text variant="secondary" color="textMuted" align="center" aria-live="polite">
      {reason}
    </Text>
  );
}
