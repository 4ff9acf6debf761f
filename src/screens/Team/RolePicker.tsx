import RadioList, {type RadioOption} from '../../components/RadioList';
import {ROLE_LABELS, type AssignableRole} from '../../domain/roles';

const OPTIONS: RadioOption<AssignableRole>[] = [
  {
    value: 'staff',
    label: ROLE_LABELS.staff,
    description: 'Sees the calendar and their assignments.',
  },
  {
    value: 'manager',
    label: ROLE_LABELS.manager,
    description: 'Runs bookings, payments, blocked time and personnel.',
  },
];

type RolePickerProps = {
  value: AssignableRole;
  onChange: (role: AssignableRole) => void;
};

const RolePicker = ({value, onChange}: RolePickerProps) => (
  <RadioList options={OPTIONS} value={value} onChange={onChange} />
);

export default RolePicker;
