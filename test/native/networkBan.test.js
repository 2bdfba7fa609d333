const { ESLint } = require('eslint');
const { ROOT_DIRECTORY } = require('./support/projectFiles');

const eslint = new ESLint({ cwd: ROOT_DIRECTORY });

describe.each(['App.tsx', 'src/services/device/example.ts'])('%s', filePath => {
  test.each([
    "fetch('https://example.org');",
    "globalThis.fetch('https://example.org');",
    'export const request = new XMLHttpRequest();',
    "export const socket = new WebSocket('wss://example.org');",
    "export const events = new EventSource('https://example.org');",
    "navigator.sendBeacon('https://example.org');",
  ])('lint rejects %s', async source => {
    const [{ messages }] = await eslint.lintText(source, { filePath });

    expect(messages).toContainEqual(
      expect.objectContaining({
        severity: 2,
        message: expect.stringContaining('network APIs are banned'),
      }),
    );
  });
});
