// Checks that autolinking finds each native dependency, and that codegen accepts each module spec.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { codegenConfig, dependencies } = require('../package.json');
const { dependencies: overrides } = require('../react-native.config');
const { PROJECT_ROOT, createOutputDirectory, runReactNative } = require('./reactNativeCli');

function hasNativeCode(packageName) {
  return fs
    .readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName))
    .some(fileName => fileName.endsWith('.podspec'));
}

function checkAutolinking(platform, config) {
  assert(config.project[platform], `autolinking found no ${platform} project`);
  const expectedPackages = Object.keys(dependencies)
    .filter(name => name !== 'react-native' && hasNativeCode(name))
    .filter(name => overrides[name]?.platforms[platform] !== null);
  for (const name of expectedPackages) {
    assert(config.dependencies[name]?.platforms[platform], `${name} is not linked on ${platform}`);
  }
  console.log(`${platform}: ${expectedPackages.length} packages are autolinked`);
}

function checkCodegen(platform) {
  const outputPath = createOutputDirectory(`codegen-${platform}`);
  runReactNative('codegen', { platform, outputPath });
  const generatedPaths = fs.readdirSync(outputPath, { recursive: true });
  assert(
    generatedPaths.some(filePath => path.basename(filePath) === `${codegenConfig.name}.h`),
    `codegen wrote no ${codegenConfig.name}.h to ${outputPath}`,
  );
  console.log(`${platform}: codegen succeeded`);
}

const config = JSON.parse(runReactNative('config'));
for (const platform of ['android', 'ios']) {
  checkAutolinking(platform, config);
  checkCodegen(platform);
}
