import { useState } from 'react';
import { shareToClosedApp, shareToRunningApp } from '../device/appProcess';
import { useSessionStore } from '../device/sessionStore';
import { SAMPLE_SHARE } from '../samples/sampleLinks';
import { ActionButton } from './ActionButton';
import { Section } from './Section';

export const ShareSection = () => {
  const [text, setText] = useState(SAMPLE_SHARE);
  const isAppClosed = useSessionStore(state => state.appStatus === 'closed');
  const isEmpty = text.trim() === '';

  return (
    <Section title="Share to Winnow" icon="share-outline">
      <textarea
        aria-label="Text to share"
        rows={3}
        spellCheck={false}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <div className="button-row">
        <ActionButton
          action={() => shareToRunningApp(text)}
          isDisabled={isEmpty || isAppClosed}
        >
          Share to running app
        </ActionButton>
        <ActionButton
          action={() => shareToClosedApp(text)}
          isDisabled={isEmpty}
        >
          Share to closed app
        </ActionButton>
      </div>
    </Section>
  );
};
