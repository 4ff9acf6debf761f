import type {ReactNode} from 'react';
import {Switch} from 'react-native';
import {useTheme} from '../hooks/useTheme';
import ListRow from './ListRow';

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

const SwitchRow = ({
  title,
  subtitle,
  leading,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps) => {
  const {colors} = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={leading}
      trailing={
        <Switch
          accessibilityLabel={title}
          accessibilityHint={subtitle}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{false: colors.outline, true: colors.primary}}
          thumbColor={colors.onSpaceColor}
        />
      }
    />
  );
};

export default SwitchRow;
