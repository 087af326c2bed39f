import type { ReactNode } from 'react';
import type { Tone } from '../../../../src/styles/palettes';
import Disc from './Disc';
import type { IconName } from './Icon';

interface RowProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  detail: ReactNode;
  /** A label makes the whole row work its control. */
  as?: 'div' | 'li' | 'label';
  children?: ReactNode;
}

const Row = ({ icon, tone = 'neutral', title, detail, as: Tag = 'li', children }: RowProps) => (
  <Tag className="row">
    <Disc icon={icon} tone={tone} />
    <span className="words">
      <bdi className="strong">{title}</bdi>
      <span className="small secondary">{detail}</span>
    </span>
    {children && <span className="actions">{children}</span>}
  </Tag>
);

export default Row;
