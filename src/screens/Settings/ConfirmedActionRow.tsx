import {useState} from 'react';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import ActionRow, {type ActionRowProps} from './ActionRow';

type ConfirmedActionRowProps = Omit<ActionRowProps, 'onPress'> & {
  question: string;
  /** Names what is lost. */
  consequence: string;
  onConfirm: () => void;
};

/** An `ActionRow` that asks first. The dialog's button repeats the row's title. */
const ConfirmedActionRow = ({
  question,
  consequence,
  onConfirm,
  isDestructive = true,
  ...rowProps
}: ConfirmedActionRowProps) => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <ActionRow
        {...rowProps}
        isDestructive={isDestructive}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={question}
          message={consequence}
          confirmLabel={rowProps.title}
          isDestructive={isDestructive}
          onConfirm={onConfirm}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
};

export default ConfirmedActionRow;
