import type { ChangeEvent } from 'react';
import { runDeviceAction } from '../device/runDeviceAction';
import { takeScreenshots } from '../device/userInput';
import {
  loadSampleImage,
  SAMPLE_SCREENSHOTS,
  type SampleScreenshot,
} from '../samples/sampleScreenshots';
import { Icon } from '../ui/Icon';
import { Section } from './Section';

function addSample(sample: SampleScreenshot): void {
  runDeviceAction(async () =>
    takeScreenshots([
      { name: sample.name, image: await loadSampleImage(sample) },
    ]),
  );
}

function addFiles({ target }: ChangeEvent<HTMLInputElement>): void {
  const screenshots = Array.from(target.files ?? [], file => ({
    name: file.name,
    image: file,
  }));
  // An input that keeps its value reports no change when the same file is chosen again.
  target.value = '';
  runDeviceAction(() => takeScreenshots(screenshots));
}

export const ScreenshotSection = () => (
  <Section
    title="Take a screenshot"
    icon="scan-outline"
    summary="Read by real OCR"
    isInitiallyOpen
  >
    <div className="sample-grid">
      <label>
        <span className="sample-image">
          <Icon name="add" />
        </span>
        Your file
        <input type="file" accept="image/*" multiple onChange={addFiles} />
      </label>
      {SAMPLE_SCREENSHOTS.map(sample => (
        <button
          key={sample.name}
          aria-label={`Add sample: ${sample.name}`}
          onClick={() => addSample(sample)}
        >
          <img className="sample-image" src={sample.url} alt="" />
          {sample.name}
        </button>
      ))}
    </div>
  </Section>
);
