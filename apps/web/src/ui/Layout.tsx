import { useId, type CSSProperties, type ReactNode } from 'react';
import styles from './Layout.module.css';
import { Text } from './Text';

interface FlexProps {
  gap?: 0 | 4 | 8 | 12 | 16 | 24 | 32;
  align?: CSSProperties['alignItems'];
  justify?: CSSProperties['justifyContent'];
  children: ReactNode;
}

export function Stack({ gap = 16, align, justify, children }: FlexProps) {
  return (
    <div className={styles.stack} style={{ gap, alignItems: align, justifyContent: justify }}>
      {children}
    </div>
  );
}

export function Inline({ gap = 8, align, justify, children }: FlexProps) {
  return (
    <div className={styles.inline} style={{ gap, alignItems: align, justifyContent: justify }}>
      {children}
    </div>
  );
}

export function Card({ padding, children }: { padding?: 'large' | 'rows'; children: ReactNode }) {
  return (
    <div className={styles.card} data-padding={padding}>
      {children}
    </div>
  );
}

/** Two columns of equal width, or one on a narrow page. */
export function Grid({ gap = 16, children }: Pick<FlexProps, 'gap' | 'children'>) {
  return (
    <div className={styles.grid} style={{ gap }}>
      {children}
    </div>
  );
}

interface SplitLayoutProps {
  /** Stays in view while `children` scroll. */
  summary: ReactNode;
  /** Applies when the page has room for one column only. */
  isSummaryFirst?: boolean;
  children: ReactNode;
}

export function SplitLayout({ summary, isSummaryFirst, children }: SplitLayoutProps) {
  return (
    <div className={styles.split} data-summary-first={isSummaryFirst}>
      <Stack>{children}</Stack>
      <Card padding="large">{summary}</Card>
    </div>
  );
}

interface SectionProps {
  title: string;
  headingLevel?: 2 | 3;
  description?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, headingLevel = 2, description, action, children }: SectionProps) {
  const headingId = useId();
  return (
    <section aria-labelledby={headingId}>
      <Stack gap={12}>
        <Inline justify="space-between">
          <Stack gap={4}>
            <Text as={`h${headingLevel}`} id={headingId} variant="heading">
              {title}
            </Text>
            {description && <Text tone="neutral">{description}</Text>}
          </Stack>
          {action}
        </Inline>
        {children}
      </Stack>
    </section>
  );
}
