import Ban from 'lucide-react-native/icons/ban';
import CheckMark from '../../components/CheckMark';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import Touchable from '../../components/Touchable';
import {
  describeOccurrenceConflict,
  type Occurrence,
} from '../../domain/recurrence';
import {useFormatter} from '../../hooks/useFormatter';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {createThemedStyles} from '../../hooks/useTheme';

type OccurrenceRowProps = {
  occurrence: Occurrence;
  isChecked: boolean;
  onToggle: () => void;
};

const OccurrenceRow = ({
  occurrence,
  isChecked,
  onToggle,
}: OccurrenceRowProps) => {
  const styles = useStyles();
  const formatter = useFormatter();
  const {isCompact} = useLayoutSize();
  const {date, conflict} = occurrence;
  const title = formatter.formatDate(date, 'long');
  const subtitle = conflict
    ? describeOccurrenceConflict(conflict, formatter)
    : formatter.formatTimeRange(occurrence);
  return (
    <Touchable
      role="checkbox"
      aria-label={`${title}, ${subtitle}`}
      aria-checked={isChecked}
      disabled={conflict !== null}
      onPress={onToggle}
      style={styles.row}>
      <ListRow
        leading={
          conflict ? (
            <Icon icon={Ban} size={24} color="danger" />
          ) : (
            <CheckMark isChecked={isChecked} />
          )
        }
        title={title}
        titleColor={isChecked ? 'text' : 'textMuted'}
        subtitle={subtitle}
        trailing={
          !isChecked &&
          !isCompact && (
            <Tag label="Skipped" tone={conflict ? 'danger' : 'neutral'} />
          )
        }
      />
    </Touchable>
  );
};

export default OccurrenceRow;

const useStyles = createThemedStyles(colors => ({
  row: {borderTopWidth: 1, borderTopColor: colors.border},
}));
