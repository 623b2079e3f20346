import type { PlaywrightTestConfig } from '@playwright/test';

const APP_PORT = 8181;
const API_PORT = 8180;
const DATABASE_URL = process.env.E2E_DATABASE_URL ?? 'postgresql://localhost/sugi_e2e';

export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;

/** Lists the servers that the run must start: those without an address in the environment. */
export function listWebServers(): PlaywrightTestConfig['webServer'] {
  const apiServer = {
    name: 'API',
    cwd: 'server',
    command: `.venv/bin/python -m dev --host 127.0.0.1 --port ${API_PORT}`,
    env: { DATABASE_URL },
    url: `${API_URL}/health`,
  };
  const appServer = {
    name: 'App',
    command: `npm run export:preview && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${APP_PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    url: APP_URL,
    timeout: 600_000,
  };
  return [
    ...(process.env.E2E_API_URL ? [] : [apiServer]),
    ...(process.env.E2E_APP_URL ? [] : [appServer]),
  ];
}
