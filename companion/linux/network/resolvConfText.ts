/** Edits to resolv.conf that carry their own undoing, so that a crash needs no backup. */

const HIDDEN = '#towline# ';
const NOTICE = '# Towline added the next line, and takes it out again.';

const SERVER_LINE = /^[ \t]*nameserver[ \t]+([^\s#;]+).*$/gm;
const ADDED_LINES = new RegExp(`^${NOTICE}\\n.*\\n`, 'gm');
const HIDDEN_MARKS = new RegExp(`^${HIDDEN}`, 'gm');

export const withoutEdits = (text: string) =>
  text.replace(ADDED_LINES, '').replace(HIDDEN_MARKS, '');

export const serversIn = (text: string) =>
  [...text.matchAll(SERVER_LINE)].map(([, server]) => server);

export const hiding = (text: string, isHidden: (server: string) => boolean) =>
  text.replace(SERVER_LINE, (line, server) => (isHidden(server) ? HIDDEN + line : line));

export const adding = (text: string, server: string) => `${NOTICE}\nnameserver ${server}\n${text}`;
