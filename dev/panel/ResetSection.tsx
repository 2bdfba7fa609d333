import { resetToDemo, resetToFreshInstall } from '../device/installation';
import { ActionButton } from './ActionButton';
import { Section } from './Section';

export const ResetSection = () => (
  <Section title="Reset" icon="arrow-undo-outline">
    <p className="hint">
      Both erase Winnow’s history, the clipboard and the photos in this preview.
    </p>
    <div className="button-row">
      <ActionButton action={resetToFreshInstall}>Fresh install</ActionButton>
      <ActionButton action={resetToDemo}>First-visit demo</ActionButton>
    </div>
  </Section>
);
