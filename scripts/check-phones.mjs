// Checks what can be checked of the phone apps without their SDKs: both bundles, and both native projects.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expoOffline, root, run } from './run.mjs';

const require = createRequire(join(root, 'frontend/package.json'));
const appId = 'org.example.combatsports';
const env = {
  ...process.env,
  ...expoOffline,
  CI: '1',
  APP_ID: appId,
  EXPO_PUBLIC_SERVER_URL: 'https://galas.example.org',
};

const madeUpFirebaseFiles = {
  'google-services.json': JSON.stringify({
    client: [{ client_info: { android_client_info: { package_name: appId } } }],
  }),
  'GoogleService-Info.plist': `<?xml version="1.0"?><plist version="1.0"><dict><key>BUNDLE_ID</key><string>${appId}</string></dict></plist>`,
};

/** A copy, so that the checkout gets no native folders and the operator's own Firebase files play no part. */
async function copyProject() {
  const copy = await mkdtemp(join(tmpdir(), 'csm-phones-'));
  const generated = /frontend[\\/](\.expo|dist|ios|android|firebase)$/;
  for (const part of ['package.json', 'contract', 'frontend']) {
    await cp(join(root, part), join(copy, part), {
      recursive: true,
      filter: (path) => !generated.test(path),
    });
  }
  await symlink(join(root, 'node_modules'), join(copy, 'node_modules'), 'junction');
  return copy;
}

async function checkPrebuild(app, withFirebase) {
  const expo = (script, ...args) =>
    execFileSync(process.execPath, [require.resolve(script), ...args], { cwd: app, env, encoding: 'utf8' });
  const read = (file) => readFile(join(app, file), 'utf8');
  expo('expo/bin/cli', 'prebuild', '--clean', '--no-install');

  assert.equal((await read('android/app/build.gradle')).includes('crashlytics'), withFirebase);
  assert.equal(
    (await read('ios/CombatSports/AppDelegate.swift')).includes('FirebaseApp.configure'),
    withFirebase,
  );
  for (const platform of ['android', 'ios']) {
    const linked = JSON.parse(
      expo('expo/bin/autolinking', 'react-native-config', '--json', '--platform', platform),
    );
    assert.equal('@react-native-firebase/crashlytics' in linked.dependencies, withFirebase);
  }

  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:scheme="combatsports"/);
  assert.match(manifest, /android:host="galas.example.org"/);
  assert.match(manifest, /"firebase_messaging_auto_init_enabled" android:value="false"/);
  const entitlements = await read('ios/CombatSports/CombatSports.entitlements');
  assert.match(entitlements, /applinks:galas.example.org/);
  assert.doesNotMatch(entitlements, /aps-environment/);
  assert.doesNotMatch(await read('ios/CombatSports/Info.plist'), /Microphone/);
  for (const language of ['en', 'nl', 'de', 'fr', 'it']) {
    const texts = await read(`ios/CombatSports/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.match(texts, /NSCameraUsageDescription[^]*NSPhotoLibraryUsageDescription/);
  }
  console.log(`expo prebuild works ${withFirebase ? 'with' : 'without'} the Firebase files`);
}

const copy = await copyProject();
try {
  const app = join(copy, 'frontend');
  await checkPrebuild(app, false);
  await mkdir(join(app, 'firebase'));
  for (const [name, text] of Object.entries(madeUpFirebaseFiles))
    await writeFile(join(app, 'firebase', name), text);
  await checkPrebuild(app, true);
} finally {
  await rm(copy, { recursive: true, force: true });
}

run('npm run export:phones --workspace frontend', expoOffline);
