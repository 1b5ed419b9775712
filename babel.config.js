const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel copies its newer helpers into every module that uses them.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: babelRuntimeVersion }]],
  // zod needs the first plugin. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
