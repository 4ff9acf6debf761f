import {buildNameSchema} from '../../domain/fieldSchemas';
import {useOperation} from '../../hooks/useOperation';
import {useOverlay} from '../../hooks/useOverlay';
import {updateProfile} from '../../store/session/operations';
import {showToast} from '../../utils/toast';
import NameSheet from '../Settings/NameSheet';

const nameSchema = buildNameSchema('Enter your name');

type DisplayNameSheetProps = {
  displayName: string;
  onClose: () => void;
};

const DisplayNameSheet = ({displayName, onClose}: DisplayNameSheetProps) => {
  const overlay = useOverlay(onClose);
  const profileUpdate = useOperation(updateProfile);

  const saveName = async (name: string): Promise<void> => {
    if ((await profileUpdate.run({displayName: name})).ok) {
      overlay.close(() => showToast('Name saved'));
    }
  };

  return (
    <NameSheet
      overlay={overlay}
      title="Your name"
      initialName={displayName}
      nameSchema={nameSchema}
      onSave={saveName}
    />
  );
};

export default DisplayNameSheet;
