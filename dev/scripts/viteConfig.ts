import { resolve } from 'node:path';
import type { InlineConfig, ProxyOptions } from 'vite';
import { formatLocalUrl, LOOPBACK_HOST, type Ports } from './ports';

/** `.web.js` selects the libraries' own web builds. The app has no such files. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
/** react-native-markdown-display ships JSX in .js files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

function createProxy(port: number): ProxyOptions {
  return {
    target: formatLocalUrl(port),
    ws: true,
    rewrite: path => path.replace(/^\/[^/]+/, ''),
  };
}

export function createViteConfig(ports: Ports): InlineConfig {
  const server = {
    host: LOOPBACK_HOST,
    port: ports.preview,
    strictPort: true,
    proxy: {
      '/api/': createProxy(ports.api),
      '/login-api/': createProxy(ports.loginApi),
      '/mail-api/': createProxy(ports.mailApi),
    },
  };
  return {
    configFile: false,
    root: resolve('dev/preview'),
    logLevel: 'error',
    clearScreen: false,
    define: { global: 'globalThis' },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    oxc: { jsx: { runtime: 'automatic' } },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
      },
    },
    build: {
      outDir: resolve(`build/preview-${ports.preview}`),
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server,
    preview: server,
  };
}
