import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING, type ColorName} from '../constants/theme';
import {addEmailBreak} from '../domain/text';
import {useLayoutSize} from '../hooks/useLayoutSize';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** With large text, a longer `value` moves below the title. */
const SHORT_VALUE_LENGTH = 3;

type ListRowProps = {
  title: string;
  subtitle?: string;
  value?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** A row with `onPress` defaults to a chevron; null removes it. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  isSelected?: boolean;
};

const ListRow = ({
  title,
  subtitle,
  value = '',
  titleColor = 'text',
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textMuted" />,
  isDisabled = false,
  isSelected,
}: ListRowProps) => {
  const {hasLargeText} = useLayoutSize();
  const formatText = (text: string): string =>
    hasLargeText ? addEmailBreak(text) : text;
  const isStacked = hasLargeText && value.length > SHORT_VALUE_LENGTH;
  const valueText = value !== '' && (
    <AppText
      variant="detail"
      color="textMuted"
      isTabular
      style={!isStacked && styles.trailingValue}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={isDisabled ? 'textMuted' : titleColor}
          numberOfLines={hasLargeText ? 4 : 2}>
          {formatText(title)}
        </AppText>
        {!!subtitle && (
          <AppText variant="detail" color="textMuted">
            {formatText(subtitle)}
          </AppText>
        )}
        {isStacked && valueText}
      </View>
      {!isStacked && valueText}
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: {flex: 1, paddingVertical: 2},
  trailingValue: {maxWidth: '40%', textAlign: 'right'},
});
