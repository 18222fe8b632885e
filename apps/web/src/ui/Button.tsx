import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { Link } from 'wouter';
import styles from './Button.module.css';
import { Text } from './Text';

interface AppearanceProps {
  variant?: 'primary' | 'secondary' | 'plain' | 'danger';
  size?: 'regular' | 'large' | 'icon';
  icon?: LucideIcon;
  isDisabled?: boolean;
}

interface ButtonProps extends AppearanceProps, Omit<ComponentProps<'button'>, 'disabled' | 'className'> {
  isPending?: boolean;
}

export function Spinner({ size = 16 }: { size?: number }) {
  return <LoaderCircle size={size} className={styles.spinner} />;
}

export function Button({
  variant = 'secondary',
  size = 'regular',
  icon: Icon,
  isDisabled = false,
  isPending = false,
  onClick,
  children,
  ...buttonProps
}: ButtonProps) {
  const isInactive = isDisabled || isPending;
  return (
    // Unlike the disabled attribute, aria-disabled keeps the keyboard focus on the button.
    <button
      type="button"
      {...buttonProps}
      className={styles.button}
      data-variant={variant}
      data-size={size}
      aria-disabled={isInactive || undefined}
      onClick={isInactive ? (event) => event.preventDefault() : onClick}
    >
      {isPending ? <Spinner /> : Icon && <Icon size={size === 'regular' ? 16 : 20} />}
      {children}
    </button>
  );
}

export function IconButton({ label, ...buttonProps }: ButtonProps & { label: string; icon: LucideIcon }) {
  return <Button variant="plain" {...buttonProps} size="icon" aria-label={label} title={label} />;
}

export function LinkButton({
  href,
  variant = 'secondary',
  size = 'regular',
  icon: Icon,
  isDisabled,
  children,
}: AppearanceProps & { href: string; children: ReactNode }) {
  if (isDisabled) return <Button {...{ variant, size, icon: Icon, isDisabled, children }} />;
  return (
    <Link href={href} className={styles.button} data-variant={variant} data-size={size}>
      {Icon && <Icon size={size === 'regular' ? 16 : 20} />}
      {children}
    </Link>
  );
}

/** Shown beside a disabled button. */
export function DisabledReason({ reason }: { reason: string | null | undefined }) {
  return (
    reason && (
      <Text as="p" tone="neutral" role="status">
        {reason}
      </Text>
    )
  );
}
