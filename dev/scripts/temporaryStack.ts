import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { startMailSink } from '../mail/mailSink';
import {
  buildServerArguments,
  PYTHON_PATH,
  requireVirtualEnvironment,
  waitForApi,
} from './devServer';
import { findFreePorts, formatLocalUrl } from './ports';
import { createViteConfig } from './viteConfig';

export interface TemporaryStack {
  previewUrl: string;
  stopStack(): Promise<void>;
}

/**
 * Starts a build of the preview, the server and the mail sink on free ports, with a temporary
 * database. A `development` build keeps React's warnings.
 */
export async function startTemporaryStack(
  mode: 'development' | 'production',
): Promise<TemporaryStack> {
  requireVirtualEnvironment();
  const ports = await findFreePorts();
  process.env.NODE_ENV = mode;
  const vite = await import('vite');
  const viteConfig = vite.mergeConfig(createViteConfig(ports), {
    mode,
    build: { minify: mode === 'production' },
  });
  await vite.build(viteConfig);
  // The proxy would log each socket that a closing page drops.
  const previewServer = await vite.preview({
    ...viteConfig,
    logLevel: 'silent',
  });
  const stopMailSink = await startMailSink(ports);
  const server = spawn(
    PYTHON_PATH,
    [...buildServerArguments(ports), '--temporary-database'],
    { cwd: 'server', stdio: 'inherit' },
  );
  const serverExit = once(server, 'exit');

  async function stopStack(): Promise<void> {
    server.kill();
    await Promise.all([serverExit, previewServer.close()]);
    stopMailSink();
    await rm(previewServer.config.build.outDir, { recursive: true });
  }

  if (!(await waitForApi(ports, () => server.exitCode !== null))) {
    await stopStack();
    throw new Error(
      `The server exited with code ${server.exitCode} before it answered.`,
    );
  }
  return { previewUrl: formatLocalUrl(ports.preview), stopStack };
}
