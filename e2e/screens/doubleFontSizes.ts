import { MAX_BAR_FONT_SCALE } from '../../src/theme/metrics';
import type { PreviewPage } from '../support/PreviewPage';

/** Approximates a 200% system font scale for the text that is on screen now. */
export function doubleFontSizes({ screen }: PreviewPage) {
  return screen
    .locator('.app-window :is([dir=auto], input):not([data-scaled])')
    .evaluateAll((elements: HTMLElement[], barScale) => {
      for (const element of elements) {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        const isFixed =
          fontFamily.includes('Ionicons') || element.closest('[role=tablist]');
        const isInBar = element.parentElement?.querySelector(
          '[aria-label=Back], [aria-label=Settings]',
        );
        const scale = element.matches('h1') && isInBar ? barScale : 2;
        if (!isFixed) {
          element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
          element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
        }
        element.dataset.scaled = 'true';
      }
    }, MAX_BAR_FONT_SCALE);
}
