import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import SwitchRow from '../../components/SwitchRow';
import {isActionAvailable} from '../../domain/bookingActions';
import type {Booking} from '../../domain/types';
import {useOperation} from '../../hooks/useOperation';
import {useWorkspace} from '../../hooks/useWorkspace';
import {usePlatformServices} from '../../platform/PlatformContext';
import {applyTransition} from '../../store/bookings/operations';
import {showToast} from '../../utils/toast';
import AmountField from './AmountField';
import PaymentFigures from './PaymentFigures';
import {buildDepositSchema} from './paymentFormSchemas';
import PaymentSheet from './PaymentSheet';
import {usePaymentSheet} from './usePaymentSheet';

type DepositSheetProps = {
  booking: Booking;
  onUndo: (booking: Booking) => void;
  onClose: () => void;
};

const DepositSheet = ({booking, onUndo, onClose}: DepositSheetProps) => {
  const sheet = usePaymentSheet('markDepositPaid', booking, onClose);
  const {member} = useWorkspace();
  const {locale} = usePlatformServices();
  const transition = useOperation(applyTransition, ['version_mismatch']);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(buildDepositSchema(locale)),
    defaultValues: {depositAmount: '', alsoConfirm: false},
  });
  const alsoConfirmField = useController({control, name: 'alsoConfirm'}).field;
  const canConfirm = isActionAvailable('confirm', member, sheet.booking);

  const saveDeposit = handleSubmit(async ({depositAmount, alsoConfirm}) =>
    sheet.handleResult(
      await transition.run(sheet.booking, 'mark-deposit-paid', {
        depositAmount,
        alsoConfirm: canConfirm && alsoConfirm,
      }),
      savedBooking =>
        showToast('Deposit recorded', {
          label: 'Undo',
          onPress: () => onUndo(savedBooking),
        }),
    ),
  );

  return (
    <PaymentSheet
      state={sheet}
      title="Mark Deposit Paid"
      saveLabel="Save deposit"
      hasChanges={formState.isDirty}
      isSaving={transition.isRunning}
      onSave={saveDeposit}>
      <PaymentFigures booking={sheet.booking} />
      <AmountField
        control={control}
        name="depositAmount"
        label="Deposit"
        autoFocus
      />
      {canConfirm && (
        <SwitchRow
          title="Also confirm"
          subtitle="This booking is still pending"
          value={alsoConfirmField.value}
          onChange={alsoConfirmField.onChange}
        />
      )}
    </PaymentSheet>
  );
};

export default DepositSheet;
