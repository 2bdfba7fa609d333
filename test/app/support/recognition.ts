import { changeDevice, device } from './device';

/** Makes each recognition wait. The returned function completes the current one. */
export function pauseRecognition(): () => Promise<void> {
  const { recognize } = device.textRecognizer;
  const readText = recognize.getMockImplementation();
  let complete;
  recognize.mockImplementation(
    uri => new Promise(resolve => (complete = () => resolve(readText(uri)))),
  );
  return () => changeDevice(complete);
}
