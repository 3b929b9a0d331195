/** Runs Expo's CLI on a copy of the project's configuration. It needs no Android or Apple SDK. */
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

const COPIED_PATHS = ['app.config.ts', 'assets', 'package.json', 'react-native.config.js'];
const EMPTY_PLIST = '<?xml version="1.0" encoding="UTF-8"?><plist version="1.0"><dict/></plist>';
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'rollbook-build-'));

function createProject() {
  const directory = mkdtempSync(join(temporaryDirectory, 'project-'));
  for (const path of COPIED_PATHS) cpSync(path, join(directory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));
  writeFileSync(join(directory, 'google-services.json'), '{}');
  writeFileSync(join(directory, 'GoogleService-Info.plist'), EMPTY_PLIST);

  const baseEnvironment = {
    PATH: `${resolve('node_modules/.bin')}:${process.env.PATH}`,
    HOME: directory,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  return {
    runCommand: (command) =>
      promisify(execFile)('sh', ['-c', command], { cwd: directory, env: baseEnvironment }),
    readFile: (path) => readFileSync(join(directory, path), 'utf8'),
    writeFile: (path, text) => writeFileSync(join(directory, path), text),
  };
}

/** The part of a script in package.json that precedes the native build. */
function getPrebuildCommand(scriptName) {
  const { scripts } = JSON.parse(readFileSync('package.json', 'utf8'));
  return `${scripts[scriptName].split(' && expo run:')[0]} --no-install`;
}

const projects = { release: createProject(), development: createProject() };

beforeAll(async () => {
  await projects.release.runCommand('expo prebuild --clean --no-install');
  // The development variant is generated over a release's projects, as on a computer that builds both.
  await projects.development.runCommand('expo prebuild --clean --no-install');
  await projects.development.runCommand(getPrebuildCommand('android'));
  await projects.development.runCommand(getPrebuildCommand('ios'));
});

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

it.each(['release', 'development'])('starts the %s variant from a scene delegate on iOS', (variant) => {
  const { readFile } = projects[variant];

  expect(readFile('ios/Rollbook/Info.plist')).toContain('EXExpoAppSceneDelegate');
  expect(readFile('ios/Rollbook/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
});

it.each([
  ['the push entitlement', 'ios/Rollbook/Rollbook.entitlements', 'aps-environment'],
  ['Firebase on iOS', 'ios/Rollbook/AppDelegate.swift', 'FirebaseApp.configure()'],
  ['Firebase on Android', 'android/app/build.gradle', 'com.google.gms.google-services'],
  ['a source map on iOS', 'ios/Rollbook.xcodeproj/project.pbxproj', 'SOURCEMAP_FILE'],
])('configures %s in the release variant alone', (_subject, path, text) => {
  expect(projects.release.readFile(path)).toContain(text);
  expect(projects.development.readFile(path)).not.toContain(text);
});

describe('the bundling step of a release', () => {
  const BUNDLE_COMMAND =
    'expo export:embed --platform ios --dev false --entry-file index.ts --bundle-output main.jsbundle';

  it.each([
    ['unset', ''],
    ['not https', 'EXPO_PUBLIC_API_URL=http://api.example.org'],
  ])('fails when EXPO_PUBLIC_API_URL is %s', async (_state, environmentFile) => {
    const project = createProject();
    project.writeFile('.env', environmentFile);

    await expect(project.runCommand(BUNDLE_COMMAND)).rejects.toThrow('Set an https URL in .env');
  });

  it('reads EXPO_PUBLIC_API_URL from .env', async () => {
    const project = createProject();
    project.writeFile('.env', 'EXPO_PUBLIC_API_URL=https://api.example.org');

    const { stdout } = await project.runCommand('NODE_ENV=production expo config --type public');

    expect(stdout).toContain('org.rollbook.app');
  });
});
