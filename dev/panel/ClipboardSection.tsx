import { useDeviceStore } from '../device/deviceStore';
import { copyText } from '../device/userInput';
import { SAMPLE_LINKS } from '../samples/sampleLinks';
import { Section } from './Section';

export const ClipboardSection = () => {
  const clipboardText = useDeviceStore(state => state.clipboardText);
  return (
    <Section
      title="Clipboard"
      icon="clipboard-outline"
      summary="Paste a link or pick one"
      isInitiallyOpen
    >
      <textarea
        aria-label="Clipboard text"
        placeholder="The clipboard is empty"
        rows={3}
        spellCheck={false}
        value={clipboardText}
        onChange={event => copyText(event.target.value)}
      />
      <div className="chips">
        {SAMPLE_LINKS.map(({ name, url }) => (
          <button
            key={name}
            aria-label={`Copy sample link: ${name}`}
            onClick={() => copyText(url)}
          >
            {name}
          </button>
        ))}
      </div>
    </Section>
  );
};
