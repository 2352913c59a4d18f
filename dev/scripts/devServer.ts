/** Starting the server's dev entry point, for `npm run dev` and the end-to-end tests. */
import { existsSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { formatLocalUrl, type Ports } from './ports';

/** Relative to server/. */
export const PYTHON_PATH = '.venv/bin/python';

const INSTALL_COMMAND =
  "python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -c server/requirements.lock -e 'server[dev]'";

export function requireVirtualEnvironment(): void {
  if (!existsSync('server/.venv/bin/havenline')) {
    console.error(
      `The server's packages are not installed. Run: ${INSTALL_COMMAND}`,
    );
    process.exit(1);
  }
}

export function buildServerArguments(ports: Ports): string[] {
  return [
    '-m',
    'dev',
    `--api-port=${ports.api}`,
    `--login-api-port=${ports.loginApi}`,
    `--smtp-port=${ports.smtp}`,
  ];
}

/** Resolves to true once the API answers, or to false once `hasExited` returns true. */
export async function waitForApi(
  ports: Ports,
  hasExited: () => boolean,
): Promise<boolean> {
  while (!hasExited()) {
    const response = await fetch(`${formatLocalUrl(ports.api)}/health`).catch(
      () => null,
    );
    if (response?.ok) {
      return true;
    }
    await delay(100);
  }
  return false;
}
