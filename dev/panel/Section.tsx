import type { ReactNode } from 'react';
import { Icon, type IconName } from '../ui/Icon';

interface SectionProps {
  title: string;
  icon: IconName;
  /** The current value, shown beside `title`. */
  summary?: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export const Section = ({
  title,
  icon,
  summary,
  isInitiallyOpen,
  children,
}: SectionProps) => (
  <details className="section" aria-label={title} open={isInitiallyOpen}>
    <summary>
      <Icon name={icon} />
      <h2>{title}</h2>
      <span className="hint">{summary}</span>
      <Icon name="chevron-down" />
    </summary>
    <div className="section-body">{children}</div>
  </details>
);
