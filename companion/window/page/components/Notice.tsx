import type { Tone } from '../../../../src/styles/palettes';
import Icon, { type IconName } from './Icon';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  text: string;
}

const Notice = ({ tone, icon, text }: NoticeProps) => (
  <p className="notice" data-tone={tone} role={tone === 'error' ? 'alert' : 'status'}>
    <Icon name={icon} />
    {text}
  </p>
);

export default Notice;
