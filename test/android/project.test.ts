/** All that can be shown of the Android project without Android's SDK. */
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { codegenConfig } from '../../package.json';
import { bundleApp, packagesOf } from '../../scripts/android/bundle';
import licences from '../../src/assets/licences.json';

const MAIN = 'android/app/src/main';
const read = (file) => readFileSync(file, 'utf8');
const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(ending))
    .map((name) => join(folder, name));
const textIn = (folder, ending) =>
  filesIn(folder, ending)
    .filter((file) => !file.includes('.test.'))
    .map(read)
    .join('\n');
const all = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, ...groups]) => (groups.length > 1 ? groups : groups[0]));

const manifest = read(`${MAIN}/AndroidManifest.xml`);
const kotlin = textIn(MAIN, '.kt');
const scratch = mkdtempSync(join(tmpdir(), 'towline-'));
afterAll(() => rmSync(scratch, { recursive: true }));

describe('the release bundle', () => {
  let made;
  beforeAll(async () => void (made = await bundleApp(scratch)), 900_000);

  test('compiles with hermesc', { timeout: 900_000 }, async () => {
    const system = { linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform];
    const bytecode = join(scratch, 'app.hbc');
    await execa(`node_modules/hermes-compiler/hermesc/${system}-bin/hermesc`, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecode,
      made.bundle,
    ]);
    expect(statSync(bytecode).size).toBeGreaterThan(1e6);
  });

  test('holds the phone’s services, and nothing from the tooling or the web', () => {
    expect(made.sources).toContain('src/services/phone/index.ts');
    expect(
      made.sources.filter((source) =>
        /^(dev|test|bench|scripts|companion)\/|react-native-web|react-dom/.test(source),
      ),
    ).toEqual([]);
  });

  test('has each of its libraries on the Licences screen', () => {
    const names = packagesOf(made.sources).map(
      (folder) => JSON.parse(read(join(folder, 'package.json'))).name,
    );
    expect(licences.map(({ name }) => name)).toEqual(expect.arrayContaining(names));
  });
});

test('each method that codegen declares has its Kotlin override, and each event is emitted', async () => {
  const schema = join(scratch, 'schema.json');
  const { name, jsSrcsDir, android } = codegenConfig;
  await execa`node node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js --platform android ${schema} ${jsSrcsDir}`;
  await execa`node node_modules/react-native/scripts/generate-specs-cli.js --platform android --schemaPath ${schema}
    --outputDir ${scratch} --libraryName ${name} --javaPackageName ${android.javaPackageName}`;
  const specs = filesIn(scratch, 'Spec.java');
  expect(specs).toHaveLength(filesIn(jsSrcsDir, '.ts').length);

  const inKotlin = (type) =>
    ({ boolean: 'Boolean', double: 'Double' })[type] ?? type.replace(/@Nullable (.*)/, '$1?');
  for (const spec of specs) {
    const className = basename(spec, '.java');
    const module = read(
      `${MAIN}/kotlin/app/towline/bridge/${className.replace(/Native(.*)Spec/, '$1Module')}.kt`,
    );
    const methods = all(read(spec), /public abstract ([@\w ]+) (\w+)\((.*)\);/g);
    expect(methods.length).toBeGreaterThan(0);
    for (const [result, method, parameters] of methods) {
      const typed = all(parameters, /([@\w][@\w ]*) (\w+)/g).map(
        ([type, parameter]) => `${parameter}: ${inKotlin(type)}`,
      );
      expect(module).toContain(
        `override fun ${method}(${typed.join(', ')})${result === 'void' ? ' ' : `: ${inKotlin(result)}`}`,
      );
    }
    expect(new Set(all(module, /(emitOn\w+)/g))).toEqual(
      new Set(all(read(spec), /void (emitOn\w+)/g)),
    );
    expect(module).toContain(`import ${android.javaPackageName}.${className}`);
    expect(kotlin).toContain(`${className}.NAME ->`);
  }
});

describe('the manifest', () => {
  const declared = all(
    manifest,
    /uses-permission android:name="android\.permission\.(\w+)"(?! tools:node)/g,
  );

  test('declares the permissions that the code uses, and no others', () => {
    const implied = {
      INTERNET: 'SocketChannel.open',
      ACCESS_NETWORK_STATE: 'registerNetworkCallback',
      CHANGE_NETWORK_STATE: 'requestNetwork',
      ACCESS_WIFI_STATE: 'isWifiEnabled',
      CHANGE_WIFI_STATE: 'createGroup',
      FOREGROUND_SERVICE: 'startForeground(',
      FOREGROUND_SERVICE_CONNECTED_DEVICE: 'TYPE_CONNECTED_DEVICE',
      RECEIVE_BOOT_COMPLETED: 'action.BOOT_COMPLETED',
      REQUEST_IGNORE_BATTERY_OPTIMIZATIONS: 'ACTION_REQUEST_IGNORE_BATTERY',
      WAKE_LOCK: 'newWakeLock',
    };
    const used = Object.keys(implied).filter((permission) =>
      (kotlin + manifest).includes(implied[permission]),
    );
    const requested = all(textIn('src/services', '.ts'), /android\.permission\.(\w+)/g);
    expect(declared.toSorted()).toEqual([...used, ...requested].toSorted());
  });

  test('removes the permissions that linked libraries add', async () => {
    const { stdout } = await execa({ preferLocal: true })`react-native config`;
    const { dependencies, project } = JSON.parse(stdout);
    expect(project.android.packageName).toBe('app.towline');
    const manifests = Object.values(dependencies).map(
      ({ platforms }) => `${platforms.android?.sourceDir}/src/main/AndroidManifest.xml`,
    );
    const added = all(manifests.filter(existsSync).map(read).join(), /android\.permission\.(\w+)/g);
    expect(added).toContain('USE_BIOMETRIC');
    for (const name of added.filter((permission) => !declared.includes(permission)))
      expect(manifest).toContain(`${name}" tools:node="remove"`);
  });

  test('names every component, and only resources that exist', () => {
    const components = all(
      kotlin,
      /^class (\w+) :\s+\w*(?:Activity|Service|Receiver|Application)\(\)/gm,
    );
    const named = all(manifest, /android:name="\.([\w.]+)"/g);
    expect(named.map((name) => name.split('.').at(-1)).toSorted()).toEqual(components.toSorted());
    for (const name of named)
      expect(existsSync(`${MAIN}/kotlin/app/towline/${name.replace('.', '/')}.kt`)).toBe(true);

    const resources = textIn(`${MAIN}/res`, '.xml');
    const present = [
      ...filesIn(`${MAIN}/res`, '.xml').map((file) => basename(file, '.xml')),
      ...all(resources, / name="(\w+)"/g),
    ];
    const wanted = [
      ...all(manifest + resources, /@\w+\/(?!abc_)(\w+)/g),
      ...all(kotlin, /\bR\.\w+\.(\w+)/g),
    ];
    expect(present).toEqual(expect.arrayContaining(wanted));
  });

  test('turns backup and device transfer off', () => {
    expect(manifest).toContain('android:allowBackup="false"');
    expect(read(`${MAIN}/res/xml/data_extraction.xml`)).toMatch(
      /<cloud-backup>\s+<exclude domain="root".*<device-transfer>\s+<exclude domain="root"/s,
    );
  });
});

test('Gradle takes each of the engine’s libraries at the version of its Maven build', () => {
  const [libraries] = read('engine/parent.xml').split('<build>');
  const wanted = all(
    libraries,
    /<artifactId>(?!kotlin-stdlib)([\w-]+)<\/artifactId>\s+<version>\$\{(\w+)\.version/g,
  );
  expect(wanted).toHaveLength(4);
  for (const [artifact, version] of wanted)
    expect(read('android/app/build.gradle')).toContain(`:${artifact}:\${engine.${version}}`);
});

test('no Kotlin calls the list methods that bind to Android 15 when compiled against it', () => {
  expect(
    all(kotlin + textIn('engine/src/main', '.kt'), /\.(removeFirst|removeLast|reversed)\(\)/g),
  ).toEqual([]);
});

test('a release build stops before Gradle when a signing secret is missing', async () => {
  const env = { TOWLINE_KEYSTORE_FILE: 'release.keystore', TOWLINE_KEY_ALIAS: '' };
  const { exitCode, stderr } = await execa({ env, reject: false })`npm run -s build:android`;
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining('TOWLINE_KEY_ALIAS')]);
});
