import { spawn, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import { DevApi } from '../api/DevApi';
import { API_PORT } from '../apiPort';
import { DEMO_LOGINS, ensureDemoShop } from './ensureDemoShop';

const APP_PORT = Number(process.env.DEV_APP_PORT ?? 8081);
const PYTHON_PATH = path.resolve('server/.venv/bin/python');

const children: ChildProcess[] = [];

/** Starts a process whose exit ends the whole command. */
function startProcess(command: string, args: string[], cwd: string): void {
  const child = spawn(command, args, { cwd, stdio: 'inherit' });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  children.push(child);
}

function printAddresses(): void {
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find((info) => info?.family === 'IPv4' && !info.internal)?.address;
  console.log(`
  Browser      http://localhost:${APP_PORT}
  Expo Go      exp://${networkAddress ?? 'localhost'}:${APP_PORT}
  API          http://localhost:${API_PORT}
  Demo owner   ${DEMO_LOGINS.owner}
  Demo staff   ${DEMO_LOGINS.staff}
  Any other mobile number sets up a new shop. The sign-in code appears on screen and here.
`);
}

async function startDev(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error('server/.venv is missing: install the server packages as README.md describes.');
  }
  const api = new DevApi(`http://127.0.0.1:${API_PORT}`);
  startProcess(PYTHON_PATH, ['-m', 'dev', '--host', '0.0.0.0', '--port', `${API_PORT}`], 'server');
  await api.waitUntilHealthy();
  await ensureDemoShop(api);
  printAddresses();
  const expoCli = require.resolve('expo/bin/cli');
  startProcess(process.execPath, [expoCli, 'start', '--offline', '--port', `${APP_PORT}`], 'dev');
}

process.on('exit', () => children.forEach((child) => child.kill()));
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

startDev().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
