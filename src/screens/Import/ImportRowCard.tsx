import upperFirst from 'lodash/upperFirst';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ImportBookingSummary, ImportRow} from '../../api/schema';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconText from '../../components/IconText';
import Tag from '../../components/Tag';
import {SPACING, TONES} from '../../constants/theme';
import {PAYMENT_LABELS, STATUS_LABELS} from '../../domain/bookingLabels';
import {
  ADJUSTMENT_TEXTS,
  describeReason,
  type RowNoun,
} from '../../domain/imports/rowTexts';
import {formatCount, joinDetails} from '../../domain/text';
import {parseInterval} from '../../domain/time/intervals';
import {useFormatter} from '../../hooks/useFormatter';
import {selectSpaceById} from '../../store/cache/selectors';
import {useAppSelector} from '../../store/hooks';

const STATUS_TAGS = {
  ready: {label: 'Ready', tone: 'success', icon: Check},
  conflict: {label: 'Conflict', tone: 'danger', icon: Ban},
  duplicate: {label: 'Duplicate', tone: 'neutral', icon: Copy},
  invalid: {label: 'Invalid', tone: 'warning', icon: TriangleAlert},
} as const;

type BookingSummaryProps = {booking: ImportBookingSummary};

const BookingSummary = ({booking}: BookingSummaryProps) => {
  const {formatDateTimeRange, formatMoney} = useFormatter();
  const space = useAppSelector(state =>
    selectSpaceById(state, booking.spaceId),
  );
  const {guestCount, status, totalPrice, paymentStatus} = booking;
  return (
    <View>
      <AppText variant="detail" isTabular>
        {joinDetails(formatDateTimeRange(parseInterval(booking)), space?.name)}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {joinDetails(
          formatCount(guestCount, 'guest'),
          STATUS_LABELS[status],
          totalPrice && formatMoney(totalPrice),
          paymentStatus !== 'unpaid' && PAYMENT_LABELS[paymentStatus],
        )}
      </AppText>
    </View>
  );
};

type ImportRowCardProps = {row: ImportRow; rowNoun: RowNoun};

const ImportRowCard = ({row, rowNoun}: ImportRowCardProps) => {
  const {label, tone, icon} = STATUS_TAGS[row.status];
  return (
    <Card accessible style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="caption" color="textMuted">
          {`${upperFirst(rowNoun)} ${row.rowNumber}`}
        </AppText>
        <Tag label={label} tone={tone} />
      </View>
      <AppText
        variant="bodyStrong"
        color={row.clientName ? 'text' : 'textMuted'}
        numberOfLines={2}>
        {row.clientName ?? 'No client name'}
      </AppText>
      {row.booking && <BookingSummary booking={row.booking} />}
      {row.reason && (
        <IconText
          icon={icon}
          color={TONES[tone].foreground}
          text={describeReason(row.reason, rowNoun)}
        />
      )}
      {row.adjustments.map(adjustment => (
        <IconText
          key={adjustment}
          icon={Info}
          color="info"
          text={ADJUSTMENT_TEXTS[adjustment]}
        />
      ))}
    </Card>
  );
};

export default memo(ImportRowCard);

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, marginTop: SPACING.sm},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -SPACING.xs,
  },
});
