/** The geometry of the charts, as SVG path text. */

export interface Box {
  width: number;
  height: number;
}

/** The least round number at or above the value whose half is round too. */
export function roundUp(value: number): number {
  const decade = 10 ** Math.floor(Math.log10(value));
  return ([1, 2, 3, 4, 6, 8].find((step) => step * decade >= value) ?? 10) * decade;
}

/** One bar of `count`, with a rounded top. Any share above zero stays visible. */
export function barPath(index: number, count: number, share: number, box: Box): string {
  if (share <= 0) return '';
  const slot = box.width / count;
  const width = Math.min(slot * 0.68, 24);
  const height = Math.max(share * box.height, 2);
  const r = Math.min(width / 2, height, 3);
  const left = slot * index + (slot - width) / 2;
  const top = `q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}`;
  return `M${left} ${box.height}v${r - height}${top}v${height - r}Z`;
}

/** A smooth line through evenly spaced shares, which never swings beyond its points. */
export function linePath(shares: number[], box: Box): string {
  const step = box.width / (shares.length - 1);
  const ys = shares.map((share) => (1 - share) * box.height);
  const curves = ys.slice(1).map((y, before) => {
    const middle = (before + 0.5) * step;
    return `C${middle} ${ys[before]} ${middle} ${y} ${(before + 1) * step} ${y}`;
  });
  return `M0 ${ys[0]}${curves.join('')}`;
}
