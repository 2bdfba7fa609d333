import { useDependencies } from '../context/DependenciesContext';
import { useToastControls } from '../context/ToastProvider';
import { clearUnpinnedHistory } from '../usecases/history/clearUnpinnedHistory';
import { useFailureToast } from './useFailureToast';

/** Returns the function that asks for confirmation and then clears the unpinned history. */
export function useClearHistory(): () => Promise<void> {
  const dependencies = useDependencies();
  const { showToast, dismissToast } = useToastControls();
  const createFailureHandler = useFailureToast();

  return async () => {
    const isConfirmed = await dependencies.confirmationDialog.confirm({
      title: 'Clear unpinned history?',
      message:
        'Links, lifted items and captures that aren’t pinned will be removed from Winnow. Your photos stay in your library. This can’t be undone.',
      confirmLabel: 'Clear history',
    });
    if (isConfirmed) {
      // Clearing purges the deleted records, so Undo could not restore them.
      dismissToast('deletion');
      await clearUnpinnedHistory(dependencies).then(
        () => showToast({ message: 'History cleared' }),
        createFailureHandler('clearUnpinnedHistory'),
      );
    }
  };
}
