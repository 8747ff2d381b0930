import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import plist from 'plist';
import { describe, expect, it } from 'vitest';
import { parseStringPromise } from 'xml2js';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets'];

/** xml2js puts the attributes of an element in `$`. */
interface XmlElement {
  $: Record<string, string>;
}

function runExpo(projectDirectory: string, commandArguments: string[], environment: Record<string, string> = {}) {
  return execa('expo', commandArguments, {
    cwd: projectDirectory,
    preferLocal: true,
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}

/** Runs `expo prebuild` on a copy, which leaves a developer's own `mobile/ios` and `mobile/android` untouched. */
async function generateNativeConfiguration() {
  const projectDirectory = await mkdtemp(path.join(tmpdir(), 'paraph-prebuild-'));
  const readProjectFile = (filePath: string) => readFile(path.join(projectDirectory, filePath), 'utf8');
  try {
    for (const name of PREBUILD_INPUTS) {
      await cp(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
    }
    await symlink(path.join(REPOSITORY_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
    await runExpo(projectDirectory, ['prebuild', '--no-install']);

    const { manifest } = await parseStringPromise(await readProjectFile('android/app/src/main/AndroidManifest.xml'));
    return { manifest, infoPlist: plist.parse(await readProjectFile('ios/Paraph/Info.plist')) };
  } finally {
    await rm(projectDirectory, { recursive: true });
  }
}

const { manifest, infoPlist } = await generateNativeConfiguration();

describe('AndroidManifest.xml', () => {
  const [application] = manifest.application;

  function listPermissions(mergeRule: 'remove' | undefined) {
    return (manifest['uses-permission'] as XmlElement[])
      .filter((element) => element.$['tools:node'] === mergeRule)
      .map((element) => element.$['android:name']?.replace('android.permission.', ''));
  }

  it('requests only the expected permissions', () => {
    expect(listPermissions(undefined)).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the unused permissions that libraries request', () => {
    expect(listPermissions('remove')).toEqual([
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'RECEIVE_BOOT_COMPLETED',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('turns backups off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('does not allow cleartext traffic', () => {
    expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  it('registers the paraph URL scheme', () => {
    expect(application.activity[0]['intent-filter']).toContainEqual(
      expect.objectContaining({ data: [{ $: { 'android:scheme': 'paraph' } }] }),
    );
  });
});

describe('Info.plist', () => {
  it('has a usage text for each permission that the app requests, and no other', () => {
    const usageTexts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSCameraUsageDescription: 'Paraph uses the camera to photograph what you attach to a chat or document.',
      NSMicrophoneUsageDescription: 'Paraph uses the microphone to record your voice messages.',
      NSPhotoLibraryAddUsageDescription: 'Paraph saves the photos that you choose to your library.',
      NSPhotoLibraryUsageDescription: 'Paraph attaches the photos that you choose to a chat or document.',
    });
  });

  it('declares no background mode', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('does not allow cleartext traffic', () => {
    expect(infoPlist).toHaveProperty('NSAppTransportSecurity.NSAllowsArbitraryLoads', false);
  });

  it('registers the paraph URL scheme', () => {
    expect(infoPlist).toHaveProperty('CFBundleURLTypes.0.CFBundleURLSchemes.0', 'paraph');
  });
});

it.each(['', 'http://paraph.example'])('rejects a release build with API_URL="%s"', async (apiUrl) => {
  const result = runExpo(MOBILE_DIRECTORY, ['export', '--platform', 'ios'], {
    NODE_ENV: 'production',
    API_URL: apiUrl,
  });

  await expect(result).rejects.toThrow("A release build needs API_URL to be the server's https:// address");
});
