import type {ComponentProps} from 'react';
import type {FieldValues} from 'react-hook-form';
import FormTextField from '../../components/fields/FormTextField';
import {useWorkspace} from '../../hooks/useWorkspace';

const AmountField = <Values extends FieldValues, Output>({
  label,
  ...fieldProps
}: ComponentProps<typeof FormTextField<Values, Output>>) => {
  const {currency} = useWorkspace().workspace;
  return (
    <FormTextField
      label={`${label} (${currency})`}
      keyboardType="decimal-pad"
      returnKeyType="done"
      placeholder="Optional"
      {...fieldProps}
    />
  );
};

export default AmountField;
