import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import { useToastControls } from '../context/ToastProvider';
import { MAX_URL_LENGTH } from '../links/limits';
import type { StackRouteParams } from '../types/navigation';
import type { LinkOutcome } from '../usecases/links/LinkOutcome';
import { startForegroundHandler } from '../usecases/startForegroundHandler';
import { formatCount } from '../utils/formatCount';
import { formatRemovedParams } from '../utils/formatRemovedParams';
import { useArrivalListener } from './useArrivalListener';
import { useTextActions } from './useTextActions';

type SharedOutcome = Extract<LinkOutcome, { type: 'shared' }>;

/** Runs the foreground handler and turns its outcomes into toasts and navigation. */
export function useForegroundHandler(
  navigation: Pick<NavigationContainerRef<StackRouteParams>, 'navigate'>,
): void {
  const dependencies = useDependencies();
  const { showToast, dismissToast } = useToastControls();
  const { copyOriginal } = useTextActions();
  const hasPresentedShare = useRef(false);

  // New rows are on the tabs, but a share's screen takes precedence.
  useArrivalListener(() => {
    if (!hasPresentedShare.current) {
      navigation.navigate('Home', undefined, { pop: true });
    }
  });

  useEffect(() => {
    function presentShare({ linkId, cleaned, isCopied }: SharedOutcome): void {
      hasPresentedShare.current = true;
      if (linkId === null) {
        navigation.navigate('AlreadyClean', { url: cleaned }, { pop: true });
      } else {
        navigation.navigate('LinkDetail', { linkId }, { pop: true });
      }
      if (isCopied) {
        dependencies.haptics.playSuccess();
        dismissToast('clean');
        showToast({ message: 'Clean link copied' });
      } else {
        showToast({
          tone: 'info',
          message: 'You shared this link earlier, so it wasn’t copied.',
        });
      }
    }

    function presentOutcome(outcome: LinkOutcome): void {
      switch (outcome.type) {
        case 'clipboardCleaned':
          dependencies.haptics.playSuccess();
          return showToast({
            slot: 'clean',
            message: formatRemovedParams(outcome.removedParams),
            onUndo: () => copyOriginal(outcome.original),
          });
        case 'shared':
          return presentShare(outcome);
        case 'notLink':
          return showToast({
            tone: 'info',
            message: 'Only links can be cleaned.',
          });
        case 'tooLong':
          return showToast({
            tone: 'info',
            message: `This link is over ${formatCount(
              MAX_URL_LENGTH,
              'character',
            )}, so it was left unchanged.`,
          });
        case 'saveFailed':
          return showToast({
            tone: 'error',
            message:
              'Couldn’t clean the link. Free up some storage and open Winnow again.',
          });
      }
    }

    return startForegroundHandler(dependencies, presentOutcome);
  }, [copyOriginal, dependencies, dismissToast, navigation, showToast]);

  useEffect(
    () =>
      dependencies.lifecycle.subscribe(event => {
        if (event === 'background') {
          hasPresentedShare.current = false;
          // Undo could overwrite whatever the user copies in another app.
          dismissToast('clean');
        }
      }),
    [dependencies, dismissToast],
  );
}
