/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const files = { android: './firebase/google-services.json', ios: './firebase/GoogleService-Info.plist' };
const missing = Object.values(files).filter((file) => !existsSync(join(__dirname, file)));

if (missing.length === 1)
  throw new Error(`Crash reports need both Firebase files, and ${missing[0]} is missing.`);

/** The operator's Firebase files, or undefined for a build without crash reports. */
module.exports = missing.length === 0 ? files : undefined;
