import { useNavigation } from '@react-navigation/native';
import { useDependencies } from '../../context/DependenciesContext';
import { useRecordActions } from '../../hooks/useRecordActions';
import type { ConfirmationRequest } from '../../services/ConfirmationDialog';
import type { HistoryRecord } from '../../types/history';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { PinButton } from './PinButton';

interface RecordActionsProps {
  record: HistoryRecord;
  deleteConfirmation?: ConfirmationRequest;
}

/** Pin and Delete in a detail screen's title bar. */
export const RecordActions = ({
  record,
  deleteConfirmation,
}: RecordActionsProps) => {
  const navigation = useNavigation();
  const { confirmationDialog } = useDependencies();
  const { deleteWithUndo } = useRecordActions();

  async function handleDelete(): Promise<void> {
    if (
      deleteConfirmation &&
      !(await confirmationDialog.confirm(deleteConfirmation))
    ) {
      return;
    }
    // Leaving first keeps the deleted state from flashing during the transition.
    navigation.goBack();
    await deleteWithUndo(record);
  }

  return (
    <>
      <PinButton record={record} name={record.type} />
      <IconButton label={`Delete ${record.type}`} onPress={handleDelete}>
        <Icon name="trash-outline" />
      </IconButton>
    </>
  );
};
