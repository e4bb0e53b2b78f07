const { existsSync } = require('node:fs')
const { join } = require('node:path')

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' }

/** Crash reports are on with both of the owner's files, and off with neither. */
function hasFirebaseFiles(projectRoot) {
  const files = Object.values(FIREBASE_FILES)
  const missing = files.filter(file => !existsSync(join(projectRoot, file)))
  if (missing.length === 1) {
    throw new Error(`Crash reports need both Firebase files in mobile/; ${missing[0]} is missing.`)
  }
  return missing.length === 0
}

module.exports = { FIREBASE_FILES, hasFirebaseFiles }
