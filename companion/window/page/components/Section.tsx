import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

const Section = ({ title, action, children }: SectionProps) => (
  <section className="section" aria-label={title}>
    <div className="spread">
      <h2 className="heading">{title}</h2>
      {action}
    </div>
    {children}
  </section>
);

export default Section;
