import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import FormTextField from '../../components/fields/FormTextField';
import Sheet from '../../components/overlays/Sheet';
import type {Overlay} from '../../hooks/useOverlay';
import OnlineButton from '../Common/OnlineButton';

type NameSheetProps = {
  overlay: Overlay;
  title: string;
  initialName: string;
  nameSchema: z.ZodType<string, string>;
  onSave: (name: string) => Promise<void>;
  children?: ReactNode;
};

/** A sheet whose form is a single name. */
const NameSheet = ({
  overlay,
  title,
  initialName,
  nameSchema,
  onSave,
  children,
}: NameSheetProps) => {
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(z.object({name: nameSchema})),
    defaultValues: {name: initialName},
  });
  const submitName = handleSubmit(({name}) => onSave(name));

  return (
    <Sheet
      overlay={overlay}
      title={title}
      hasChanges={formState.isDirty}
      footer={
        <OnlineButton
          label="Save"
          onPress={submitName}
          isLoading={formState.isSubmitting}
        />
      }>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      {children}
    </Sheet>
  );
};

export default NameSheet;
