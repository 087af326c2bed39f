import type { ReactNode } from 'react';
import type { Tone } from '../../../../src/styles/palettes';
import Disc from './Disc';
import type { IconName } from './Icon';

interface StateViewProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  text?: string;
  children?: ReactNode;
}

const StateView = ({ icon, tone = 'accent', title, text, children }: StateViewProps) => (
  <div className="state stack">
    <Disc icon={icon} tone={tone} />
    <div className="words" role="status">
      <h1 className="display">{title}</h1>
      {text && <p className="lead secondary">{text}</p>}
    </div>
    {children}
  </div>
);

export default StateView;
