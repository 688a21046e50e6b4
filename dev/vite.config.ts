import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const pages = ['index', 'phone', 'watch'];

// The `.web` endings are for the libraries' own browser builds; the app has no such files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-toast-message ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

/** Without Reanimated's Babel step, a built page never animates and says nothing. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)|'worklet'/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: JSON.stringify(result?.map) };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: `${import.meta.dirname}/browser`,
  cacheDir: `${import.meta.dirname}/.cache/vite`,
  plugins: [worklets, react()],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
  build: {
    outDir: `${import.meta.dirname}/.cache/site`,
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes,
      input: pages.map((page) => `${import.meta.dirname}/browser/${page}.html`),
    },
  },
}));
