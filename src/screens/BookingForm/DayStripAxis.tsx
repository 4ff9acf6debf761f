import {StyleSheet, View, type TextStyle, type StyleProp} from 'react-native';
import AppText from '../../components/AppText';
import type {MinuteRange} from '../../domain/calendar/segments';
import {listInnerTicks} from '../../domain/dayStrip';
import {fromMinuteOfDay} from '../../domain/time/localDates';
import {useFormatter} from '../../hooks/useFormatter';

const LABEL_WIDTH = 56;

type DayStripAxisProps = {range: MinuteRange};

const DayStripAxis = ({range}: DayStripAxisProps) => {
  const {formatLocalTime} = useFormatter();
  const {startMinute, endMinute} = range;

  const renderLabel = (minute: number, style?: StyleProp<TextStyle>) => (
    <AppText
      key={minute}
      variant="caption"
      color="textMuted"
      isTabular
      maxFontSizeMultiplier={1.2}
      style={style}>
      {formatLocalTime(fromMinuteOfDay(minute)).replace(':00', '')}
    </AppText>
  );

  return (
    <View aria-hidden style={styles.axis}>
      {renderLabel(startMinute)}
      {listInnerTicks(range).map(minute =>
        renderLabel(minute, [
          styles.innerLabel,
          {
            left: `${(100 * (minute - startMinute)) / (endMinute - startMinute)}%`,
          },
        ]),
      )}
      {renderLabel(endMinute)}
    </View>
  );
};

export default DayStripAxis;

const styles = StyleSheet.create({
  axis: {flexDirection: 'row', justifyContent: 'space-between'},
  innerLabel: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
