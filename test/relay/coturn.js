import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

const HOST = '127.0.0.1';
const SHIPPED = new URL('../../deploy/coturn/turnserver.conf', import.meta.url);

export const shippedConfiguration = () => readFile(SHIPPED, 'utf8');

const freePort = async () => {
  const probe = createServer();
  await once(probe.listen(0, HOST), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
};

const accepts = port =>
  new Promise(resolve => {
    const socket = connect(port, HOST, () => socket.end(() => resolve(true)));
    socket.on('error', () => resolve(false));
  });

/** coturn with the shipped configuration, on loopback and able to reach nothing else. */
export const startCoturn = async () => {
  const [port, secret] = [await freePort(), randomUUID()];
  const directory = await mkdtemp(join(tmpdir(), 'alento-coturn-'));
  const configuration = join(directory, 'turnserver.conf');
  const additions = [
    `static-auth-secret=${secret}`,
    `listening-ip=${HOST}`,
    `listening-port=${port}`,
    `relay-ip=${HOST}`,
    'no-tls',
    'allow-loopback-peers',
    `allowed-peer-ip=${HOST}`,
    'denied-peer-ip=0.0.0.0-255.255.255.255',
    'denied-peer-ip=::-ffff:ffff:ffff:ffff:ffff:ffff:ffff:ffff',
    `pidfile=${join(directory, 'pid')}`,
    `userdb=${join(directory, 'users')}`,
  ];
  await writeFile(configuration, [await shippedConfiguration(), ...additions].join('\n'));

  const coturn = spawn('turnserver', ['-c', configuration]);
  let log = '';
  for (const output of [coturn.stdout, coturn.stderr]) output.on('data', text => (log += text));
  await once(coturn, 'spawn');
  const exited = once(coturn, 'exit');
  while (!(await accepts(port))) {
    if (coturn.exitCode !== null) throw new Error(`coturn did not start:\n${log}`);
    await pause(50);
  }

  return {
    port,
    secret,
    log: () => log,
    stop: async () => {
      coturn.kill('SIGKILL');
      await exited;
      await rm(directory, { recursive: true });
    },
  };
};
