import {View} from 'react-native';
import CheckMark from './CheckMark';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Touchable from './Touchable';

export type RadioOption<Value> = {
  value: Value;
  label: string;
  description: string;
};

type RadioListProps<Value> = {
  options: RadioOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

const RadioList = <Value extends string>({
  options,
  value,
  onChange,
}: RadioListProps<Value>) => (
  <View role="radiogroup">
    <RowGroup>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={`${option.label}, ${option.description}`}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}>
          <ListRow
            title={option.label}
            subtitle={option.description}
            leading={<CheckMark isChecked={option.value === value} />}
          />
        </Touchable>
      ))}
    </RowGroup>
  </View>
);

export default RadioList;
