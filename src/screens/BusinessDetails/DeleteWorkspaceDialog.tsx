import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/Button';
import TextField from '../../components/fields/TextField';
import Dialog from '../../components/overlays/Dialog';
import {SPACING} from '../../constants/theme';
import {useOverlay} from '../../hooks/useOverlay';

const CONFIRMATION_WORD = 'DELETE';

type DeleteWorkspaceDialogProps = {
  workspaceName: string;
  onConfirm: () => void;
  onClose: () => void;
};

const DeleteWorkspaceDialog = ({
  workspaceName,
  onConfirm,
  onClose,
}: DeleteWorkspaceDialogProps) => {
  const overlay = useOverlay(onClose);
  const [typedText, setTypedText] = useState('');
  return (
    <Dialog
      overlay={overlay}
      title={`Delete ${workspaceName}?`}
      message="Every booking, client detail, file and reminder in it will be erased for the whole team. This can’t be undone, so export what you need first.">
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        style={styles.field}
      />
      <Button
        label="Delete workspace"
        variant="danger"
        isDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
        onPress={() => overlay.close(onConfirm)}
      />
      <Button label="Cancel" variant="secondary" onPress={overlay.close} />
    </Dialog>
  );
};

export default DeleteWorkspaceDialog;

const styles = StyleSheet.create({
  field: {marginBottom: SPACING.sm},
});
