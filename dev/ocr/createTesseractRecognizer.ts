import languageDataUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerPath from 'tesseract.js/dist/worker.min.js?url';
import { joinLinesInReadingOrder } from '../../src/detection/joinLinesInReadingOrder';
import type { TextRecognizer } from '../../src/services/TextRecognizer';
import { extractLines } from './extractLines';
import { prepareImage } from './prepareImage';

async function startWorker(): Promise<Worker> {
  // Each path defaults to a CDN.
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath,
    corePath,
    langPath: languageDataUrl.slice(0, languageDataUrl.lastIndexOf('/')),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SPARSE_TEXT,
    // prepareImage always returns dark text on white.
    tessedit_do_invert: '0',
    user_defined_dpi: '300',
    // Tesseract's diagnostics would otherwise go to console.error.
    debug_file: '/dev/null',
  });
  return worker;
}

/** Starts the worker at once, so that it is ready for the first import. */
export function createTesseractRecognizer(): TextRecognizer {
  const workerPromise = startWorker();
  return {
    async recognize(uri) {
      const [worker, image] = await Promise.all([
        workerPromise,
        prepareImage(uri),
      ]);
      const { data } = await worker.recognize(
        image,
        {},
        { blocks: true, text: false },
      );
      return { text: joinLinesInReadingOrder(extractLines(data)) };
    },
  };
}
