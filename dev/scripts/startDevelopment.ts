/**
 * `npm run dev`: the server, the mail sink, Metro and the browser preview, all on loopback.
 * `-- --phone-host=ADDRESS` also serves the traveller routes on that address of this computer.
 */
import concurrently from 'concurrently';
import { isIPv4 } from 'node:net';
import { parseArgs } from 'node:util';
import { createServer } from 'vite';
import { startMailSink } from '../mail/mailSink';
import type { TestLogins } from '../preview/testLogins';
import {
  buildServerArguments,
  PYTHON_PATH,
  requireVirtualEnvironment,
  waitForApi,
} from './devServer';
import {
  DEFAULT_PORTS,
  findFreePorts,
  formatLocalUrl,
  LOOPBACK_HOST,
  type Ports,
} from './ports';
import { createViteConfig } from './viteConfig';

function parsePhoneHost(): string | undefined {
  const { values } = parseArgs({
    options: { 'phone-host': { type: 'string' } },
  });
  const phoneHost = values['phone-host'];
  if (phoneHost !== undefined && !isIPv4(phoneHost)) {
    console.error(
      `--phone-host must be an IPv4 address, but is '${phoneHost}'.`,
    );
    process.exit(1);
  }
  return phoneHost;
}

async function printAddresses(ports: Ports, phoneHost?: string): Promise<void> {
  const response = await fetch(`${formatLocalUrl(ports.loginApi)}/logins`);
  const { travellers, staff }: TestLogins = await response.json();
  const lines = [
    '',
    'Havenline is running. Ctrl-C stops it.',
    `  App preview  ${formatLocalUrl(ports.preview)}`,
    `  API          ${formatLocalUrl(ports.api)}`,
    ...(phoneHost
      ? [
          `  Phone API    http://${phoneHost}:${ports.api} (set API_URL in .env to this)`,
        ]
      : []),
    `  Metro        ${formatLocalUrl(ports.metro)}`,
    `  Mail sink    smtp://${LOOPBACK_HOST}:${ports.smtp} (read it in the preview's Mail panel)`,
    '',
    'Test logins, one click in the preview:',
    ...travellers.map(
      ({ email, name, clientName }) => `  ${email} (${name}, ${clientName})`,
    ),
    '',
    'Staff API tokens:',
    ...staff.map(({ token, name }) => `  ${token} (${name})`),
    '',
  ];
  console.log(lines.join('\n'));
}

async function main(): Promise<void> {
  const phoneHost = parsePhoneHost();
  requireVirtualEnvironment();
  const ports = await findFreePorts(DEFAULT_PORTS);
  await startMailSink(ports);

  // Metro starts only after the API, so that a database problem is the only line printed.
  const serverCommand = [
    'exec',
    PYTHON_PATH,
    ...buildServerArguments(ports),
    ...(phoneHost ? [`--phone-host=${phoneHost}`] : []),
  ].join(' ');
  const server = concurrently([{ command: serverCommand, cwd: 'server' }], {
    raw: true,
  });
  const serverExitCode = server.result.then(
    () => 0,
    () => 1,
  );
  if (
    !(await waitForApi(ports, () =>
      server.commands.some(command => command.state === 'exited'),
    ))
  ) {
    process.exit(await serverExitCode);
  }

  const metroCommand = `exec react-native start --no-interactive --host ${LOOPBACK_HOST} --port ${ports.metro} > /dev/null`;
  const metro = concurrently([metroCommand], { raw: true });
  const metroExit = Promise.allSettled([metro.result]);
  await (await createServer(createViteConfig(ports))).listen();
  await printAddresses(ports, phoneHost);

  const exitCode = await serverExitCode;
  metro.commands.forEach(command => command.kill());
  await metroExit;
  process.exit(exitCode);
}

main();
