import qrcode from 'qrcode-generator';

const escaped = (text: string) => text.replace(/[\\;,:"]/g, '\\$&');

/** The text that cameras recognise as a Wi-Fi network. */
export const wifiPayload = (name: string, passphrase: string) =>
  `WIFI:T:WPA;S:${escaped(name)};P:${escaped(passphrase)};;`;

/** A QR code as SVG path text, one unit to a module. The text must be ASCII. */
export function qrPath(text: string): { path: string; modules: number } {
  const code = qrcode(0, 'M');
  code.addData(text);
  code.make();
  const modules = code.getModuleCount();
  const line = [...Array(modules).keys()];
  const squares = line.flatMap((y) =>
    line.filter((x) => code.isDark(y, x)).map((x) => `M${x} ${y}h1v1h-1Z`),
  );
  return { path: squares.join(''), modules };
}
