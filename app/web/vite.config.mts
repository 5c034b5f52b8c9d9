import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const plain = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const extensions = [...plain.map(ending => `.web${ending}`), ...plain];

// react-native-calendars ships JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

const standIns = {
  'react-native': 'reactNative.tsx',
  'react-native-linear-gradient': 'LinearGradient.tsx',
  '@react-native-async-storage/async-storage': 'asyncStorage.ts',
  '@react-native-community/netinfo': 'netInfo.ts',
};

export default defineConfig(({mode}) => ({
  root: here('.'),
  base: '/app/',
  plugins: [react()],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    extensions,
    alias: Object.entries(standIns).map(([name, file]) => ({
      find: new RegExp(`^${name}$`),
      replacement: here(`phone/${file}`),
    })),
  },
  build: {
    outDir: here('../../dist/preview'),
    emptyOutDir: true,
    // The app is one bundle, as it is on a phone.
    chunkSizeWarningLimit: 3000,
    rolldownOptions: {
      moduleTypes,
      input: [here('index.html'), here('phone.html')],
    },
  },
}));
