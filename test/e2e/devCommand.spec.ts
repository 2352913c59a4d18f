import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { findFreePorts, LOOPBACK_HOST } from '../../dev/scripts/ports';

test('npm run dev exits with one instruction when PostgreSQL is not running', async () => {
  const unusedPort = (await findFreePorts()).api;
  const DATABASE_URL = `postgresql://postgres@${LOOPBACK_HOST}:${unusedPort}/havenline_dev`;

  const { status, stderr } = spawnSync('npm', ['run', '--silent', 'dev'], {
    env: { ...process.env, DATABASE_URL, NODE_NO_WARNINGS: '1' },
    encoding: 'utf8',
    timeout: 60_000,
  });

  expect(status).toBe(1);
  expect(stderr).toMatch(
    /^Error: cannot use PostgreSQL.*set DATABASE_URL.*\n$/,
  );
});
