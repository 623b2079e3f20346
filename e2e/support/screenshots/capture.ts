import { appendFileSync } from 'node:fs';

import { test } from '..';
import { listScreenStates } from '../listScreenStates';
import { waitForStableLayout } from '../waitForStableLayout';
import { enlargeText } from './enlargeText';
import type { ScreenshotOptions } from './options';

interface CaptureJob extends ScreenshotOptions {
  /** Receives the path of each image, one a line. */
  manifestPath: string;
}

function parseViewport(size: string) {
  const [width = 0, height = 0] = size.split('x').map(Number);
  return { width, height };
}

function defineCaptures(job: CaptureJob): void {
  const screens = listScreenStates().filter(({ name }) => new RegExp(job.name).test(name));
  const suffix = job['large-text'] ? '.large-text' : '';

  for (const language of job.language) {
    test.describe(language, () => {
      test.use({ language, deviceScaleFactor: job.scale, colorScheme: job.scheme[0] });

      for (const screen of screens) {
        test(screen.name, async ({ app, page, device, shops }) => {
          await screen.openState({ app, page, device, shops });
          if (job['large-text']) await enlargeText(page);

          for (const size of job.size) {
            await page.setViewportSize(parseViewport(size));
            for (const colorScheme of job.scheme) {
              // Chromium drops the change event if a render reads the media query during the switch.
              await waitForStableLayout(page);
              await page.emulateMedia({ colorScheme });
              await waitForStableLayout(page);
              const path = `screenshots/${screen.name}.${language}.${colorScheme}.${size}${suffix}.png`;
              await page.screenshot({ path });
              appendFileSync(job.manifestPath, `${path}\n`);
            }
          }
        });
      }
    });
  }
}

if (process.env.SCREENSHOT_JOB)
  defineCaptures(JSON.parse(process.env.SCREENSHOT_JOB) as CaptureJob);
