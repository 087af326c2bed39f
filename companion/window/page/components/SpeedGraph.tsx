import { useEffect, useEffectEvent, useState } from 'react';
import type { ByteCount } from '../../../../src/types/engine';
import { linePath } from '../../../../src/utils/chart';

const BOX = { width: 600, height: 64 };
const SECONDS = 60;
/** 100 kbit/s: below this the chatter of an idle computer would fill the graph. */
const LEAST_TOP = 12_500;

/** The last minute. The figures above it say the same in words. */
const SpeedGraph = ({ speed }: { speed: ByteCount }) => {
  const [samples, setSamples] = useState(() => Array<ByteCount>(SECONDS).fill({ up: 0, down: 0 }));
  const sample = useEffectEvent(() => setSamples((earlier) => [...earlier.slice(1), speed]));
  useEffect(() => {
    const ticker = setInterval(sample, 1000);
    return () => clearInterval(ticker);
  }, []);

  const top = Math.max(LEAST_TOP, ...samples.flatMap(({ up, down }) => [up, down]));
  const line = (way: keyof ByteCount) =>
    linePath(
      samples.map((each) => each[way] / top),
      BOX,
    );
  return (
    <svg
      className="graph"
      viewBox={`0 0 ${BOX.width} ${BOX.height}`}
      preserveAspectRatio="none"
      aria-hidden
    >
      <path className="area" d={`${line('down')}V${2 * BOX.height}H0Z`} />
      <path d={line('up')} strokeWidth={1.5} strokeDasharray="3 3" />
      <path d={line('down')} strokeWidth={2} />
    </svg>
  );
};

export default SpeedGraph;
