import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseScreenshotOptions } from './options';
import { renderContactSheets } from './renderContactSheets';

async function captureScreenshots(): Promise<void> {
  const options = parseScreenshotOptions(process.argv.slice(2));
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'sugi-screenshots-'));
  const manifestPath = path.join(temporaryDirectory, 'manifest.txt');
  writeFileSync(manifestPath, '');

  const { status } = spawnSync(
    'playwright',
    ['test', '--project=screenshots', `--workers=${options.workers}`],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        SCREEN_FEATURES: options.feature,
        SCREENSHOT_JOB: JSON.stringify({ ...options, manifestPath }),
      },
    }
  );
  process.exitCode = status ?? 1;

  const imagePaths = readFileSync(manifestPath, 'utf8').split('\n').filter(Boolean).sort();
  rmSync(temporaryDirectory, { recursive: true });
  const sheetPaths = await renderContactSheets(imagePaths, options.feature ?? 'all', options.scale);
  for (const sheetPath of sheetPaths) console.log(path.resolve(sheetPath));
}

captureScreenshots().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
