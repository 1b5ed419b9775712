// Bundles and compiles one platform's JavaScript, and checks the content and both sizes. The flags are those of
// a release build: React Native's own, and the additions in android/app/build.gradle and ios/.xcode.env.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { PROJECT_ROOT, createOutputDirectory, runReactNative } = require('./reactNativeCli');

const MAX_BUNDLE_BYTES = 6_000_000;
const TEST_LOGIN_MARKER = 'wanza-dev';
const FORBIDDEN_SOURCE = /^(dev|e2e|test)\/|node_modules\/(react-native-web|react-dom)\//;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform) {
  const bundlePath = path.join(createOutputDirectory(platform), 'index.bundle');
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'true',
    'reset-cache': true,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
  return bundlePath;
}

function checkContent(bundlePath) {
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
  assert(sourcePaths.includes('src/App.tsx'), `${bundlePath}.map does not list src/App.tsx`);
  for (const sourcePath of sourcePaths) {
    assert(!FORBIDDEN_SOURCE.test(sourcePath), `${bundlePath} includes ${sourcePath}`);
  }
  const bundle = fs.readFileSync(bundlePath);
  assert(!bundle.includes(TEST_LOGIN_MARKER), `${bundlePath} contains "${TEST_LOGIN_MARKER}"`);
}

function checkSize(filePath) {
  const { size } = fs.statSync(filePath);
  assert(
    size < MAX_BUNDLE_BYTES,
    `${filePath} has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
}

function compileBytecode(bundlePath) {
  const hermescPath = path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  const bytecodePath = `${bundlePath}.hbc`;
  // The source map takes the debug information out of the bytecode.
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  execFileSync(hermescPath, [...flags, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}

function formatFileSize(filePath) {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function checkBundle(platform) {
  assert(['android', 'ios'].includes(platform), `platform must be android or ios, not ${platform}`);
  const bundlePath = buildBundle(platform);
  checkContent(bundlePath);
  const bytecodePath = compileBytecode(bundlePath);
  console.log(
    `${platform}: bundle ${formatFileSize(bundlePath)}, bytecode ${formatFileSize(bytecodePath)}`,
  );
  checkSize(bundlePath);
  checkSize(bytecodePath);
}

checkBundle(process.argv[2]);
