import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import type { DeviceDriver } from './DeviceDriver';
import type { ShopFactory } from './ShopFactory';

export interface ScreenContext {
  app: AppDriver;
  page: Page;
  device: DeviceDriver;
  shops: ShopFactory;
}

export interface ScreenState {
  /** In kebab-case, unique within its file. */
  name: string;
  /** Opens the state in `app.language`, and resolves once it is visible. */
  openState(context: ScreenContext): Promise<void>;
}

const SCREENS_DIRECTORY = path.join(__dirname, '../screens');
const FILE_SUFFIX = '.screens.ts';
const loadModule = createRequire(__filename);

/** Loads `e2e/screens/<feature>.screens.ts` for every feature, or for those in SCREEN_FEATURES. */
export function listScreenStates(): ScreenState[] {
  const allFeatures = readdirSync(SCREENS_DIRECTORY)
    .filter((fileName) => fileName.endsWith(FILE_SUFFIX))
    .map((fileName) => path.basename(fileName, FILE_SUFFIX));

  return (process.env.SCREEN_FEATURES?.split(',') ?? allFeatures).flatMap((feature) => {
    const modulePath = path.join(SCREENS_DIRECTORY, feature + FILE_SUFFIX);
    const { screens } = loadModule(modulePath) as { screens: ScreenState[] };
    return screens.map((screen) => ({ ...screen, name: `${feature}-${screen.name}` }));
  });
}
