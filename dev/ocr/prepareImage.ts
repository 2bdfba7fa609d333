/**
 * Loads `uri` as an image file for Tesseract, and rejects when it is not an
 * image. The pixels are processed in a worker, so that the app stays responsive.
 */
export async function prepareImage(uri: string): Promise<Blob> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const bitmap = await createImageBitmap(image);

  const worker = new Worker(
    new URL('./prepareImageWorker.ts', import.meta.url),
    { type: 'module' },
  );
  return new Promise<Blob>((resolve, reject) => {
    worker.onmessage = event => resolve(event.data);
    worker.onerror = event => reject(new Error(event.message));
    worker.postMessage(bitmap, [bitmap]);
  }).finally(() => worker.terminate());
}
