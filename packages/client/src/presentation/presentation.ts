import { useMemo } from 'react';
import type { Tone } from '../design';
import { useFormat, type Formatter } from '../format';
import { useTranslation, type Translate } from '../i18n';
import { useToday } from '../session';

/** What the `describe…` functions need to turn data into the user's language. */
export interface Presentation {
  t: Translate;
  format: Formatter;
  today: string;
}

export interface DetailItem {
  label: string;
  value: string;
  /** A second line under the value. */
  note?: string;
  tone?: Tone;
  isTotal?: boolean;
}

export interface NoticeContent {
  tone: Tone;
  title?: string;
  message: string;
}

export function usePresentation(): Presentation {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return useMemo(() => ({ t, format, today }), [t, format, today]);
}

/** Drops the entries of `items` whose condition was false. */
export function compactItems<Item>(items: (Item | false | null | undefined)[]): Item[] {
  return items.filter((item): item is Item => Boolean(item));
}
