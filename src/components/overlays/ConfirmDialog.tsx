import {useOverlay} from '../../hooks/useOverlay';
import Button from '../Button';
import Dialog from './Dialog';

type ConfirmDialogProps = {
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after the dialog has closed. */
  onConfirm: () => void;
  onClose: () => void;
};

const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  onConfirm,
  onClose,
}: ConfirmDialogProps) => {
  const overlay = useOverlay(onClose);
  return (
    <Dialog overlay={overlay} title={title} message={message}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => overlay.close(onConfirm)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={overlay.close} />
    </Dialog>
  );
};

export default ConfirmDialog;
