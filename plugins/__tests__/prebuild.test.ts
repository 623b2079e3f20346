import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const EXPO_CLI = require.resolve('expo/bin/cli');
const ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

let projectDirectory: string;

function readOutput(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readManifest(): string {
  return readOutput('android/app/src/main/AndroidManifest.xml');
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'sugi-prebuild-'));
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules')
  );
  execFileSync(process.execPath, [EXPO_CLI, 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: ENVIRONMENT,
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  test('AsyncStorage may grow to 1024 MB', () => {
    expect(readOutput('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=1024');
  });

  test.each(['com.whatsapp', 'com.whatsapp.w4b'])('the package %s is queryable', (packageName) => {
    expect(readManifest()).toContain(`<package android:name="${packageName}"/>`);
  });

  test('backup is off', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  test('a phone-to-phone transfer excludes the database', () => {
    expect(readManifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    expect(readOutput('android/app/src/main/res/xml/data_extraction_rules.xml')).toContain(
      '<exclude domain="database" path="." />'
    );
  });

  test('the manifest requests only the permissions that the app uses', () => {
    const matches = readManifest().matchAll(/<uses-permission android:name="([^"]+)"([^>]*)>/g);
    const permissions = [...matches]
      .filter((match) => !match[2].includes('tools:node="remove"'))
      .map((match) => match[1].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual(['INTERNET', 'READ_CONTACTS', 'VIBRATE']);
  });
});

describe('iOS', () => {
  test('the WhatsApp scheme is queryable', () => {
    expect(readOutput('ios/Sugi/Info.plist')).toMatch(
      /LSApplicationQueriesSchemes<\/key>\s*<array>\s*<string>whatsapp</
    );
  });

  test('contacts have the only usage description', () => {
    expect(readOutput('ios/Sugi/Info.plist').match(/\w+UsageDescription/g)).toEqual([
      'NSContactsUsageDescription',
    ]);
  });

  test('the app has no push entitlement', () => {
    expect(readOutput('ios/Sugi/Sugi.entitlements')).not.toContain('aps-environment');
  });
});

test('a release build refuses a plain-HTTP server address', () => {
  const { status, stderr } = spawnSync(process.execPath, [EXPO_CLI, 'export'], {
    cwd: projectDirectory,
    env: { ...ENVIRONMENT, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'http://api.example.com' },
    encoding: 'utf8',
  });

  expect(stderr).toContain('EXPO_PUBLIC_API_URL must use https://');
  expect(status).toBe(1);
});
