import type { ConfirmationRequest } from '../../src/services/ConfirmationDialog';
import { closeOverlay } from '../device/systemUi';
import { SystemDialog } from './SystemDialog';

export const ConfirmationAlert = ({
  request,
}: {
  request: ConfirmationRequest;
}) => (
  <SystemDialog variant="alert" label={request.title}>
    <h2>{request.title}</h2>
    <p>{request.message}</p>
    <div className="alert-buttons">
      <button onClick={() => closeOverlay()}>Cancel</button>
      <button className="destructive" onClick={() => closeOverlay(true)}>
        {request.confirmLabel}
      </button>
    </div>
  </SystemDialog>
);
