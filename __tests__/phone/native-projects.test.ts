import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { BUILT_IN_PROVIDERS } from '@consort/engine/providers';
import { XML } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { ROOT, runExpo } from '../../scripts/expo';

const project = mkdtempSync(join(tmpdir(), 'consort-prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const readXml = (path): Promise<any> => XML.parseXMLAsync(read(`android/app/src/main/${path}`));
const providerHosts = Object.values(BUILT_IN_PROVIDERS).map(({ baseUrl }) => new URL(baseUrl).host);

beforeAll(() => {
  for (const name of ['package.json', 'app.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  runExpo(['prebuild', '--no-install'], project);
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  test('storage has room for years of chats', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=4096$/m);
  });

  test("plain http and installed authorities work for the user's hosts, never for providers", async () => {
    const { manifest } = await readXml('AndroidManifest.xml');
    expect(manifest.application[0].$['android:networkSecurityConfig']).toBe('@xml/own_hosts');
    const policy = (await readXml('res/xml/own_hosts.xml'))['network-security-config'];
    const rule = ([config]) => [
      config.$.cleartextTrafficPermitted,
      config['trust-anchors'][0].certificates.map(({ $ }) => $.src),
    ];
    expect(rule(policy['base-config'])).toEqual(['true', ['system', 'user']]);
    expect(rule(policy['domain-config'])).toEqual(['false', ['system']]);
    expect(policy['domain-config'][0].domain.map(({ _ }) => _)).toEqual(providerHosts);
  });

  test('nothing goes to cloud backup, and only permissions in use are asked for', async () => {
    const { manifest } = await readXml('AndroidManifest.xml');
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    const named = (removed) =>
      manifest['uses-permission']
        .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
        .map(({ $ }) => $['android:name'].split('.').at(-1));
    // Taking a photo needs the storage permission on Android 9 and older.
    expect(named(false)).toEqual(['INTERNET', 'WRITE_EXTERNAL_STORAGE']);
    expect(named(true)).toContain('RECORD_AUDIO');
  });
});

describe('iOS', () => {
  const info = (): any => parsePlist(read('ios/Consort/Info.plist'));

  test("plain http works for the user's hosts, never for providers", () => {
    const { NSExceptionDomains, ...rest } = info().NSAppTransportSecurity;
    expect(rest).toEqual({ NSAllowsArbitraryLoads: true });
    for (const host of providerHosts)
      expect(NSExceptionDomains[host].NSExceptionAllowsInsecureHTTPLoads).toBe(false);
  });

  test('each permission in use gives its reason in every language, and there is no other', () => {
    const reasons = Object.keys(info()).filter((key) => key.endsWith('UsageDescription'));
    expect(reasons.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const key of reasons) {
      expect(info()[key]).toMatch(/^Consort /);
      for (const language of ['es', 'zh-Hans'])
        expect(read(`ios/Consort/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(key);
    }
  });

  test('records and files stay out of iCloud backup', () => {
    expect(info().RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(read('ios/Consort/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  test('the URL cache is disabled', () => {
    expect(read('ios/Consort/AppDelegate.swift')).toContain('diskCapacity: 0');
  });

  test('pairing links open the app', () => {
    expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('consort');
  });
});
