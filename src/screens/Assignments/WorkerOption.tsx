import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {View} from 'react-native';
import Avatar from '../../components/Avatar';
import CheckMark from '../../components/CheckMark';
import TextField from '../../components/fields/TextField';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import Touchable from '../../components/Touchable';
import {MAX_NAME_LENGTH} from '../../constants/limits';
import {SPACING} from '../../constants/theme';
import {parseInterval} from '../../domain/time/intervals';
import type {Booking, Worker} from '../../domain/types';
import {useFormatter} from '../../hooks/useFormatter';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {createThemedStyles} from '../../hooks/useTheme';

/** The width of the avatar and the gap after it. */
const TEXT_INDENT = 48;

type WorkerOptionProps = {
  worker: Worker;
  /** Null when the worker is not assigned. */
  task: string | null;
  overlappingBooking: Booking | undefined;
  onChange: (workerId: string, task: string | null) => void;
};

const WorkerOption = ({
  worker: {id, name, roleLabel},
  task,
  overlappingBooking,
  onChange,
}: WorkerOptionProps) => {
  const styles = useStyles();
  const {formatTimeRange} = useFormatter();
  const indentStyle = !useLayoutSize().hasLargeText && styles.indented;
  const isAssigned = task !== null;
  const overlapText =
    overlappingBooking &&
    `Also on ${overlappingBooking.clientName}, ${formatTimeRange(parseInterval(overlappingBooking))}`;

  return (
    <View style={styles.option}>
      <Touchable
        role="checkbox"
        aria-label={[name, roleLabel, overlapText].filter(Boolean).join(', ')}
        aria-checked={isAssigned}
        onPress={() => onChange(id, isAssigned ? null : '')}>
        <ListRow
          title={name}
          subtitle={roleLabel}
          leading={
            <Avatar name={name} tone={isAssigned ? 'primary' : 'neutral'} />
          }
          trailing={<CheckMark isChecked={isAssigned} />}
        />
        {overlapText && (
          <View style={[styles.overlap, indentStyle]}>
            <Tag label={overlapText} tone="warning" icon={TriangleAlert} />
          </View>
        )}
      </Touchable>
      {isAssigned && (
        <TextField
          label="Task"
          aria-label={`Task for ${name}`}
          placeholder="Optional"
          value={task}
          onChangeText={text => onChange(id, text)}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          style={[styles.task, indentStyle]}
        />
      )}
    </View>
  );
};

export default memo(WorkerOption);

const useStyles = createThemedStyles(colors => ({
  option: {borderBottomWidth: 1, borderBottomColor: colors.border},
  overlap: {
    alignItems: 'flex-start',
    marginTop: -SPACING.xs,
    marginBottom: SPACING.md,
  },
  task: {marginBottom: SPACING.md},
  indented: {marginLeft: TEXT_INDENT},
}));
