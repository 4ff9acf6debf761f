import {StyleSheet} from 'react-native';
import {fromMinuteOfDay} from '../../domain/time/localDates';
import {useFormatter} from '../../hooks/useFormatter';
import GridText from './GridText';
import type {Frame} from './types';

type HourLabelProps = Omit<Frame, 'height'> & {minute: number};

/** `09:00`, or `9 AM` */
const HourLabel = ({minute, ...position}: HourLabelProps) => {
  const {formatLocalTime} = useFormatter();
  return (
    <GridText aria-hidden isCentered style={[styles.label, position]}>
      {formatLocalTime(fromMinuteOfDay(minute)).replace(/:00(?=\s)/, '')}
    </GridText>
  );
};

export default HourLabel;

const styles = StyleSheet.create({
  label: {position: 'absolute'},
});
