import {View} from 'react-native';
import CheckMark from '../../components/CheckMark';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Touchable from '../../components/Touchable';
import {ROLE_LABELS, type AssignableRole} from '../../domain/roles';

const OPTIONS: {role: AssignableRole; description: string}[] = [
  {role: 'staff', description: 'Sees the calendar and their assignments.'},
  {
    role: 'manager',
    description: 'Runs bookings, payments, blocked time and personnel.',
  },
];

type RolePickerProps = {
  value: AssignableRole;
  onChange: (role: AssignableRole) => void;
};

const RolePicker = ({value, onChange}: RolePickerProps) => (
  <View role="radiogroup">
    <RowGroup>
      {OPTIONS.map(({role, description}) => (
        <Touchable
          key={role}
          role="radio"
          aria-label={`${ROLE_LABELS[role]}, ${description}`}
          aria-checked={role === value}
          onPress={() => onChange(role)}>
          <ListRow
            title={ROLE_LABELS[role]}
            subtitle={description}
            leading={<CheckMark isChecked={role === value} />}
          />
        </Touchable>
      ))}
    </RowGroup>
  </View>
);

export default RolePicker;
