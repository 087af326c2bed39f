import type { Computer } from '../../types/records';
import IconDisc from '../ui/IconDisc';

const LOGOS = { windows: 'logo-windows', linux: 'logo-tux' } as const;

const ComputerDisc = ({ os, width }: { os: Computer['os']; width?: number }) => (
  <IconDisc icon={LOGOS[os]} width={width} />
);

export default ComputerDisc;
