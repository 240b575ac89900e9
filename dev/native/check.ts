// What can be learned of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { declaredSurface } from './declaredSurface';
import { autolink, prebuildCopy, ROOT } from './expoProject';
import { readNativeSources } from './nativeSurface';

const MODULE = path.join(ROOT, 'modules/font-catalog');

const PLATFORMS = [
  { name: 'ios', language: 'swift', sources: 'ios', calls: 'IosCalls', moduleClass: 'FontCatalogModule' },
  {
    name: 'android',
    language: 'kotlin',
    sources: 'android/src',
    calls: 'AndroidCalls',
    moduleClass: 'app.sidebearing.fontcatalog.FontCatalogModule',
  },
] as const;

const NETWORK_SERVICES =
  /update|code-?push|eas-client|insights|observe|metrics|analytics|telemetry|firebase|sentry|bugsnag|datadog/;

const linked = { ios: autolink('ios'), android: autolink('android') };
const project = prebuildCopy();
after(() => rmSync(project, { recursive: true }));

const readGenerated = (file: string) => readFileSync(path.join(project, file), 'utf8');

for (const { name, language, sources, calls, moduleClass } of PLATFORMS) {
  describe(`the ${name} module`, () => {
    const { syntaxErrors, surface } = readNativeSources(path.join(MODULE, sources), language);

    it('parses', () => assert.deepEqual(syntaxErrors, []));

    it('exports what TypeScript declares', () =>
      assert.deepEqual(surface, declaredSurface(path.join(MODULE, 'src/native/nativeModule.ts'), calls)));

    it('is autolinked', () => assert.ok(linked[name].moduleClasses.includes(moduleClass)));

    it('has no update service or telemetry linked beside it', () =>
      assert.deepEqual(
        linked[name].packages.filter((packageName) => NETWORK_SERVICES.test(packageName)),
        [],
      ));
  });
}

describe('the generated iOS project', () => {
  const readPlist = (file: string) => ({ ...plist.parse(readGenerated(`ios/Sidebearing/${file}`)) });

  it('is entitled to use installed fonts, and to nothing else', () =>
    assert.deepEqual(readPlist('Sidebearing.entitlements'), {
      'com.apple.developer.user-fonts': ['app-usage'],
    }));

  it('asks for no permission', () =>
    assert.deepEqual(
      Object.keys(readPlist('Info.plist')).filter((key) => key.endsWith('UsageDescription')),
      [],
    ));

  it('fetches no updates', () => assert.equal(readPlist('Supporting/Expo.plist').EXUpdatesEnabled, false));
});

describe('the generated Android project', () => {
  const { readAndroidManifestAsync, getMainApplicationOrThrow } = AndroidConfig.Manifest;
  const app = path.join(project, 'android/app');
  const manifestOf = (folder: string, sourceSet: string) =>
    path.join(folder, 'src', sourceSet, 'AndroidManifest.xml');

  /** Merges as Gradle does: the app outranks its libraries, and a build type outranks main. */
  async function permissionsOf(buildType: string): Promise<string[]> {
    const manifests = [...linked.android.androidProjects, app]
      .flatMap((folder) => [manifestOf(folder, 'main'), manifestOf(folder, buildType)])
      .filter(existsSync);
    const permissions = new Set<string>();
    for (const { manifest } of await Promise.all(manifests.map(readAndroidManifestAsync))) {
      for (const { $: permission } of manifest['uses-permission'] ?? []) {
        if (permission['tools:node'] === 'remove') permissions.delete(permission['android:name']);
        else permissions.add(permission['android:name']);
      }
    }
    return [...permissions];
  }

  it('needs API 29, the first to list fonts', () =>
    assert.match(readGenerated('android/gradle.properties'), /^android\.minSdkVersion=29$/m));

  it('asks for no permission in a release', async () => assert.deepEqual(await permissionsOf('release'), []));

  for (const buildType of ['debug', 'debugOptimized']) {
    it(`reaches Metro from a ${buildType} build`, async () =>
      assert.ok((await permissionsOf(buildType)).includes('android.permission.INTERNET')));
  }

  it('takes no part in backup or device transfer', async () => {
    const { $: application } = getMainApplicationOrThrow(
      await readAndroidManifestAsync(manifestOf(app, 'main')),
    );
    assert.equal(application['android:allowBackup'], 'false');

    const resource = application['android:dataExtractionRules']?.replace('@', '');
    const rules = await XML.parseXMLAsync(readGenerated(`android/app/src/main/res/${resource}.xml`));
    const exclude = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    }));
    assert.deepEqual(structuredClone(rules), {
      'data-extraction-rules': { 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] },
    });
  });
});
