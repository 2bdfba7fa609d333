export interface ConfirmationRequest {
  title: string;
  message: string;
  /** The label of the destructive button. The other button is Cancel. */
  confirmLabel: string;
}

export interface ConfirmationDialog {
  /** Resolves to false when the dialog is cancelled or dismissed. */
  confirm(request: ConfirmationRequest): Promise<boolean>;
}
