import type { Tone, TonedLabel } from '@bank/client/design';
import type { HTMLAttributes } from 'react';
import styles from './Text.module.css';

export interface TextProps extends Omit<HTMLAttributes<HTMLElement>, 'className'> {
  as?: 'span' | 'p' | 'h1' | 'h2' | 'h3';
  variant?: 'figure' | 'title' | 'heading' | 'body' | 'strong' | 'caption';
  tone?: Tone;
  /** Keeps the line breaks of text that a user or a supplier wrote. */
  isMultiline?: boolean;
}

export function Text({ as: Tag = 'span', variant, tone, isMultiline, ...attributes }: TextProps) {
  return (
    <Tag {...attributes} className={styles.text} data-variant={variant} data-tone={tone} data-multiline={isMultiline} />
  );
}

export function Chip({ label, tone }: TonedLabel) {
  return (
    <span className={styles.chip} data-tone={tone}>
      {label}
    </span>
  );
}

/** A label that is too long for a Chip. It wraps to the two lines that fit a table row. */
export function CellNote({ label, tone }: TonedLabel) {
  return (
    <span className={styles.cellNote} data-tone={tone}>
      {label}
    </span>
  );
}
