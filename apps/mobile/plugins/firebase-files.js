const { existsSync } = require('node:fs');
const path = require('node:path');

const firebaseFiles = { ios: './GoogleService-Info.plist', android: './google-services.json' };

const missingFiles = Object.values(firebaseFiles).filter(
  (relativePath) => !existsSync(path.join(__dirname, '..', relativePath)),
);
if (missingFiles.length === 1) {
  throw new Error(`Firebase needs both configuration files, but ${missingFiles[0]} is missing.`);
}

module.exports = { firebaseFiles, hasFirebase: missingFiles.length === 0 };
