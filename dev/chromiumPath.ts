import { existsSync } from 'node:fs';

const SYSTEM_PATHS = ['/usr/bin/chromium', '/usr/bin/chromium-browser'];

/** Undefined selects the browser that `npx playwright install chromium` downloads. */
export const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? SYSTEM_PATHS.find(existsSync);
