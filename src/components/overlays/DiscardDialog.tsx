import ConfirmDialog from './ConfirmDialog';

type DiscardDialogProps = {
  onDiscard: () => void;
  onClose: () => void;
};

const DiscardDialog = ({onDiscard, onClose}: DiscardDialogProps) => (
  <ConfirmDialog
    title="Discard your changes?"
    message="What you entered hasn’t been saved."
    confirmLabel="Discard"
    cancelLabel="Keep editing"
    onConfirm={onDiscard}
    onClose={onClose}
  />
);

export default DiscardDialog;
