import { useDependencies } from '../../context/DependenciesContext';
import { useFailureToast } from '../../hooks/useFailureToast';
import type { GroupPosition } from '../ui/Card';
import { Disclosure } from './Disclosure';
import { SettingsRow } from './SettingsRow';

export const PastePromptRow = (position: GroupPosition) => {
  const { externalActions } = useDependencies();
  const createFailureHandler = useFailureToast();

  function handlePress(): void {
    externalActions
      .openSystemSettings()
      .catch(
        createFailureHandler(
          'externalActions.openSystemSettings',
          'Couldn’t open Settings. Find Winnow in the Settings app.',
        ),
      );
  }

  return (
    <SettingsRow
      {...position}
      icon="flash-outline"
      color="tracking"
      title="Skip the paste prompt"
      description="Set Paste from Other Apps to Allow"
      accessory={<Disclosure />}
      onPress={handlePress}
    />
  );
};
