const { withFinalizedMod } = require('expo/config-plugins')
const { readFileSync, writeFileSync } = require('node:fs')
const { join } = require('node:path')
const { replaceAnchor } = require('./patch')

// Each kind of attachment stores only its own kind, and only if it is last in the list, though
// they all load at once.
const STORE_IF_LAST =
  /(?:\/\/ If this is the last item.*\s+)?if index == \(content\.attachments\?\.count\)! - 1 \{[^{}]*\}/g

const STORE_ALL = `  private var loadedCount = 0

  // Links are the one kind that the library passes on as pairs of any text, so every part goes as one.
  private func storeWhenAllLoaded(_ content: NSExtensionItem) {
    loadedCount += 1
    guard loadedCount == content.attachments?.count else { return }
    var parts = sharedWebUrl
    parts += sharedText.map { WebUrl(url: "text:", meta: $0) }
    parts += sharedMedia.map { WebUrl(url: $0.path, meta: $0.mimeType) }
    parts.append(WebUrl(url: "title:", meta: content.attributedContentText?.string ?? ""))
    let userDefaults = UserDefaults(suiteName: hostAppGroupIdentifier)
    userDefaults?.set(toData(data: parts), forKey: "sharedParts")
    userDefaults?.synchronize()
    redirectToHostApp(type: .weburl)
  }

`

/** @param {string} source */
function patchController(source) {
  source = replaceAnchor(source, STORE_IF_LAST, 'self.storeWhenAllLoaded(content)')
  if (source.includes('self.redirectToHostApp(')) {
    throw new Error('The share extension has a way to store a share that its patch does not know.')
  }
  // A copy's name starts with its place in the share, since images finish loading in any order.
  source = replaceAnchor(source, /(?<=let newName = ")(?=\\\(UUID)/g, '\\(index)-')
  // An image that came as data was first written to the App Group, where it would stay.
  source = replaceAnchor(
    source,
    /^( +)let copied = Self\.copyFile\(at: safeURL, to: newPath\)\n/m,
    '$&$1if !(item is URL) { try? FileManager.default.removeItem(at: safeURL) }\n'
  )
  return replaceAnchor(source, /^(?= {2}private func redirectToHostApp\()/m, () => STORE_ALL)
}

/** A page's `<base href>` is not its address. */
const patchPageScript = source => replaceAnchor(source, 'document.baseURI', 'document.URL')

/** expo-share-intent writes both files at each prebuild. The other half is lib/share/iosParts.ts. */
module.exports = (config, { extension }) =>
  withFinalizedMod(config, [
    'ios',
    mod => {
      for (const [name, patch] of [
        ['ShareViewController.swift', patchController],
        ['ShareExtensionPreprocessor.js', patchPageScript],
      ]) {
        const file = join(mod.modRequest.platformProjectRoot, extension, name)
        writeFileSync(file, patch(readFileSync(file, 'utf8')))
      }
      return mod
    },
  ])
Object.assign(module.exports, { patchController, patchPageScript })
