import type { Tone } from '../../../../src/styles/palettes';
import Icon, { type IconName } from './Icon';

/** Without an icon it shows a spinner. */
const Disc = ({ icon, tone }: { icon?: IconName; tone: Tone }) => (
  <span className="disc" data-tone={tone}>
    {icon ? <Icon name={icon} /> : <span className="spinner" />}
  </span>
);

export default Disc;
