import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { normalizePath, type Plugin } from 'vite';

const PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const APP_SOURCE_GLOB = `${normalizePath(PROJECT_DIRECTORY)}src/**/*.{ts,tsx}`;
const GESTURE_HANDLER_SOURCE = /\/react-native-gesture-handler\/.*\.js$/;
const WORKLET_MARKER =
  /worklet|react-native-(reanimated|gesture-handler)|useAnimated|useDerivedValue/;

/** Runs the Babel plugin that Reanimated requires, as Metro does for the phone. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: [APP_SOURCE_GLOB, GESTURE_HANDLER_SOURCE],
        code: WORKLET_MARKER,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          cwd: PROJECT_DIRECTORY,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['jsx', 'typescript'],
          },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
