import {zodResolver} from '@hookform/resolvers/zod';
import isEmpty from 'lodash/isEmpty';
import {useForm} from 'react-hook-form';
import AppText from '../../components/AppText';
import {toAmountText} from '../../domain/money';
import type {Booking} from '../../domain/types';
import {useOperation} from '../../hooks/useOperation';
import {usePlatformServices} from '../../platform/PlatformContext';
import {updateBooking} from '../../store/bookings/operations';
import {showToast} from '../../utils/toast';
import AmountField from './AmountField';
import {buildAmountsSchema} from './paymentFormSchemas';
import PaymentSheet from './PaymentSheet';
import {usePaymentSheet} from './usePaymentSheet';

type AmountsSheetProps = {booking: Booking; onClose: () => void};

/** Edits the price, and corrects the amounts of the payments that are recorded. */
const AmountsSheet = ({booking, onClose}: AmountsSheetProps) => {
  const sheet = usePaymentSheet('editAmounts', booking, onClose);
  const {id, version, paymentStatus, depositPaidAt} = sheet.booking;
  const {locale} = usePlatformServices();
  const update = useOperation(updateBooking, ['version_mismatch']);
  const {control, formState, getValues, handleSubmit, setValue} = useForm({
    resolver: zodResolver(buildAmountsSchema(locale)),
    values: {
      totalPrice: toAmountText(sheet.booking.totalPrice, locale),
      depositAmount: toAmountText(sheet.booking.depositAmount, locale),
      paidAmount: toAmountText(sheet.booking.paidAmount, locale),
    },
    resetOptions: {keepDirtyValues: true},
  });
  const isUnpaid = paymentStatus === 'unpaid';
  const isDepositOnly =
    paymentStatus === 'deposit_paid' &&
    sheet.booking.paidAmount === sheet.booking.depositAmount;

  /** While the deposit is all that was received, a correction applies to both fields. */
  const changeDeposit = (text: string): void => {
    const options = {shouldDirty: true, shouldValidate: formState.isSubmitted};
    const isPaidAmountLinked =
      isDepositOnly && getValues('paidAmount') === getValues('depositAmount');
    setValue('depositAmount', text, options);
    if (isPaidAmountLinked) {
      setValue('paidAmount', text, options);
    }
  };

  const saveAmounts = handleSubmit(async amounts => {
    const result = await update.run(id, {
      version,
      totalPrice: amounts.totalPrice,
      // A reload may have hidden a field that still holds typed text.
      depositAmount: depositPaidAt === null ? null : amounts.depositAmount,
      paidAmount: isUnpaid ? null : amounts.paidAmount,
    });
    sheet.handleResult(result, () =>
      showToast(isUnpaid ? 'Price saved' : 'Amounts saved'),
    );
  });

  return (
    <PaymentSheet
      state={sheet}
      title={isUnpaid ? 'Price' : 'Price and amounts'}
      saveLabel="Save"
      hasChanges={!isEmpty(formState.dirtyFields)}
      isSaving={update.isRunning}
      onSave={saveAmounts}>
      <AmountField
        control={control}
        name="totalPrice"
        label="Total price"
        autoFocus={isUnpaid}
      />
      {depositPaidAt !== null && (
        <AmountField
          control={control}
          name="depositAmount"
          label="Deposit"
          onChangeText={changeDeposit}
        />
      )}
      {!isUnpaid && (
        <>
          <AmountField
            control={control}
            name="paidAmount"
            label="Total received"
          />
          <AppText variant="detail" color="textMuted">
            Everything paid so far, including any deposit. Raise it to record a
            part payment.
          </AppText>
        </>
      )}
    </PaymentSheet>
  );
};

export default AmountsSheet;
