import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import RowGroup from '../../components/RowGroup';
import {SPACING} from '../../constants/theme';
import {useOperation} from '../../hooks/useOperation';
import {useWorkspace} from '../../hooks/useWorkspace';
import {deleteWorkspace} from '../../store/memberships/operations';
import {showToast} from '../../utils/toast';
import ActionRow from '../Settings/ActionRow';
import DeleteWorkspaceDialog from './DeleteWorkspaceDialog';

const DeleteWorkspaceSection = () => {
  const {id, name} = useWorkspace().workspace;
  const deletion = useOperation(deleteWorkspace);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const confirmDeletion = async (): Promise<void> => {
    if ((await deletion.run(id)).ok) {
      showToast(`${name} was deleted`);
    }
  };

  return (
    <View style={styles.section}>
      <RowGroup>
        <ActionRow
          title="Delete workspace"
          subtitle="Erases all its data, for everyone."
          icon={Trash}
          isDestructive
          isRunning={deletion.isRunning}
          onPress={() => setIsDialogOpen(true)}
        />
      </RowGroup>
      {isDialogOpen && (
        <DeleteWorkspaceDialog
          workspaceName={name}
          onConfirm={confirmDeletion}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
};

export default DeleteWorkspaceSection;

const styles = StyleSheet.create({
  section: {marginTop: SPACING.lg},
});
