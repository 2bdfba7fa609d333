import { useMemo } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { useToastControls } from '../context/ToastProvider';
import { copyOriginalLink, copyValue } from '../usecases/links/writeClipboard';
import { logError } from '../utils/logError';
import { useFailureToast } from './useFailureToast';

/** Copying and hand-offs to other apps, each with its feedback. */
export function useTextActions() {
  const dependencies = useDependencies();
  const { showToast } = useToastControls();
  const createFailureHandler = useFailureToast();

  return useMemo(() => {
    const { externalActions, haptics } = dependencies;

    // The text is on the clipboard even when the stored hash cannot be updated.
    function writeText(text: string): void {
      copyValue(dependencies, text).catch(error =>
        logError('copyValue', error),
      );
    }

    return {
      copyText(text: string) {
        writeText(text);
        haptics.playSuccess();
        showToast({ message: 'Copied' });
      },

      copyOriginal(original: string) {
        copyOriginalLink(dependencies, original).catch(
          createFailureHandler('copyOriginalLink'),
        );
        haptics.playSuccess();
        showToast({ message: 'Original link copied' });
      },

      /** Copies `fallbackText` when no app accepts `url`. */
      openUrl(url: string, fallbackText: string) {
        externalActions.openUrl(url).catch(error => {
          logError('externalActions.openUrl', error);
          writeText(fallbackText);
          showToast({
            message: 'No app could open this, so it was copied instead.',
            tone: 'info',
          });
        });
      },

      shareText(text: string) {
        externalActions
          .shareText(text)
          .catch(
            createFailureHandler(
              'externalActions.shareText',
              'Couldn’t share this link. Copy it instead.',
            ),
          );
      },
    };
  }, [createFailureHandler, dependencies, showToast]);
}
