import type { Server } from 'node:http';
import { join } from 'node:path';
import { build, createServer, preview, type InlineConfig } from 'vite';

/** Fixed, since the browser keeps the phone's storage by address. */
export const PAGE_PORT = 4780;

const REPOSITORY = join(import.meta.dirname, '../../..');
const root = join(import.meta.dirname, '../page');
const host = '127.0.0.1';

// The web extensions select the libraries' own browser code. The app has no such files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

function configFor(isDev: boolean): InlineConfig {
  const define = { global: 'globalThis', __DEV__: String(isDev) };
  return {
    configFile: false,
    root,
    cacheDir: join(REPOSITORY, 'node_modules/.vite'),
    logLevel: 'error',
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, transform: { define }, moduleTypes },
    },
    build: {
      outDir: join(REPOSITORY, '.cache/workbench/page'),
      emptyOutDir: true,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map((page) => join(root, page)),
        moduleTypes,
      },
    },
    server: {
      host,
      port: PAGE_PORT,
      fs: { allow: [REPOSITORY] },
      watch: { ignored: ['**/.cache/**', '**/target/**'] },
    },
    preview: { host, port: 0 },
  };
}

export interface PageServer {
  httpServer: Server;
  close(): Promise<void>;
}

/** Serves the sources, and reloads the page when one changes. */
export async function servePage() {
  const server = await createServer(configFor(true));
  return (await server.listen()) as PageServer;
}

export const buildPage = () => build(configFor(false));

/** Serves what `buildPage` made, on a free port. */
export const serveBuiltPage = async () => (await preview(configFor(false))) as PageServer;
