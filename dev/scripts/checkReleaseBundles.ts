import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|test|bench)\/|^\/?src\/.*__tests__/;
const COLOR_VARIABLE = '--color-background';

function readOutputFiles(exportDirectory: string, platform: string, namePattern: RegExp): string[] {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => namePattern.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

/** Lists the modules of a bundle from `expo export --source-maps`. */
function listSources(exportDirectory: string, platform: string): string[] {
  return readOutputFiles(exportDirectory, platform, /\.map$/)
    .flatMap((sourceMapText) => (JSON.parse(sourceMapText) as { sources: string[] }).sources)
    .map((source) => source.replace(process.cwd(), ''));
}

function checkBundle(exportDirectory: string, platform: string): void {
  const sources = listSources(exportDirectory, platform);
  if (!sources.some((source) => /^\/?src\/Root\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map in ${exportDirectory} does not list src/Root.tsx`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}`);
  }
  // NativeWind empties its compiled styles whenever another Metro starts on the same node_modules.
  const bundles = readOutputFiles(exportDirectory, platform, /\.(hbc|js)$/);
  if (!bundles.some((bundle) => bundle.includes(COLOR_VARIABLE))) {
    throw new Error(`The ${platform} bundle has no compiled styles: ${COLOR_VARIABLE} is missing`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development directories`);
}

for (const platform of PLATFORMS) checkBundle('dist', platform);
