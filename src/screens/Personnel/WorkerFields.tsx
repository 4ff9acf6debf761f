import {useController} from 'react-hook-form';
import AppText from '../../components/AppText';
import FieldError from '../../components/fields/FieldError';
import FormTextField from '../../components/fields/FormTextField';
import PhoneField from '../../components/fields/PhoneField';
import SelectField from '../../components/fields/SelectField';
import {useAppSelector} from '../../store/hooks';
import {selectActiveMembers} from '../../store/team/selectors';
import type {WorkerForm} from './workerForm';

const UNLINKED_OPTION = {
  value: '',
  label: 'Not linked',
  description: 'They don’t use the app',
};

type WorkerFieldsProps = {
  form: WorkerForm;
  isNew: boolean;
};

const WorkerFields = ({form, isNew}: WorkerFieldsProps) => {
  const {control} = form;
  const members = useAppSelector(selectActiveMembers);
  const phone = useController({control, name: 'phone'});
  const link = useController({control, name: 'memberId'});

  const linkMember = (memberId: string): void => {
    link.field.onChange(memberId);
    const member = members.find(({id}) => id === memberId);
    if (member && form.getValues('name').trim() === '') {
      form.setValue('name', member.displayName, {shouldValidate: true});
    }
  };

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('roleLabel')}
      />
      <FormTextField
        control={control}
        name="roleLabel"
        label="Role"
        placeholder="Waiter, DJ, host…"
      />
      <PhoneField
        value={phone.field.value}
        onChange={phone.field.onChange}
        error={phone.fieldState.error?.message}
      />
      <SelectField
        label="Team member"
        options={[
          UNLINKED_OPTION,
          ...members.map(({id, displayName, email}) => ({
            value: id,
            label: displayName,
            description: email,
          })),
        ]}
        value={link.field.value}
        unlistedText="Former member"
        onChange={linkMember}
      />
      <FieldError text={link.fieldState.error?.message} />
      <AppText variant="detail" color="textMuted">
        A linked team member sees this worker’s events under My assignments.
      </AppText>
    </>
  );
};

export default WorkerFields;
