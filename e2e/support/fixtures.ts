import { test as base, expect } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

interface Fixtures {
  /** Drives the preview. Call `open` or `openFreshInstall` first. */
  preview: PreviewPage;
  /** Fails the test on a console error, an uncaught error or an outside request. */
  pageMonitor: void;
}

export const test = base.extend<Fixtures>({
  preview: ({ page, browser }, provide) =>
    provide(new PreviewPage(page, browser)),

  pageMonitor: [
    async ({ context, baseURL }, provide) => {
      const problems: string[] = [];
      context.on('console', message => {
        if (message.type() === 'error') {
          problems.push(`Console error: ${message.text()}`);
        }
      });
      context.on('weberror', webError =>
        problems.push(`Uncaught error: ${webError.error().stack}`),
      );
      await context.route(
        url => url.origin !== baseURL,
        route => {
          problems.push(`Outside request: ${route.request().url()}`);
          return route.abort();
        },
      );

      await provide();

      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
