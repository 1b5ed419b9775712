import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// `.web.js` selects the UI libraries' own browser files. The app has no such file.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// react-native-element-dropdown re-exports types as values.
const rolldownOptions = { shimMissingExports: true, resolve: { extensions } };

// HTTP_ADDR may omit the host, as in `:8080`, but a URL may not.
const serverAddress = (process.env.HTTP_ADDR || ':8080').replace(/^:/, '127.0.0.1:');

/** Runs the worklets Babel plugin, as Metro does, over the code that uses Reanimated. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: /@gorhom\/bottom-sheet|\.tsx?$/, code: /react-native-reanimated|'worklet'/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        // The dependency scan passes source that Vite has not yet transpiled.
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  define: {
    __DEV__: mode !== 'production',
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { ...rolldownOptions, plugins: [workletsPlugin] } },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      ...rolldownOptions,
      input: ['index.html', 'fake.html'].map(page => `${import.meta.dirname}/${page}`),
    },
  },
  server: {
    proxy: {
      '/api/': {
        target: `http://${serverAddress}`,
        rewrite: path => path.replace('/api', ''),
        ws: true,
      },
    },
  },
}));
