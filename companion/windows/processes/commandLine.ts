/** Quotes each argument so that a Windows program's C runtime reads back exactly these. */
export function commandLine(args: string[]): string {
  // Backslashes are special only before a quote, the closing one included.
  const escape = (arg: string) => arg.replace(/(\\*)"/g, '$1$1\\"').replace(/(\\+)$/, '$1$1');
  return args.map((arg) => `"${escape(arg)}"`).join(' ');
}
