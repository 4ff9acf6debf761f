import type {ReactNode} from 'react';
import Notice from '../../components/Notice';
import Sheet from '../../components/overlays/Sheet';
import OnlineButton from '../Common/OnlineButton';
import ReloadNotice from './ReloadNotice';
import type {PaymentSheetState} from './usePaymentSheet';

type PaymentSheetProps = {
  state: PaymentSheetState;
  title: string;
  saveLabel: string;
  hasChanges: boolean;
  isSaving: boolean;
  onSave: () => void;
  children: ReactNode;
};

/** The frame of the sheets that record or correct money. */
const PaymentSheet = ({
  state,
  title,
  saveLabel,
  hasChanges,
  isSaving,
  onSave,
  children,
}: PaymentSheetProps) => (
  <Sheet
    overlay={state.overlay}
    title={title}
    hasChanges={hasChanges}
    footer={
      state.isOutdated ? (
        <ReloadNotice
          bookingId={state.booking.id}
          onReloaded={state.handleReloaded}
        />
      ) : (
        <>
          {state.refusalText !== null && (
            <Notice tone="warning" text={state.refusalText} />
          )}
          <OnlineButton
            label={saveLabel}
            onPress={onSave}
            isDisabled={state.refusalText !== null}
            isLoading={isSaving}
          />
        </>
      )
    }>
    {children}
  </Sheet>
);

export default PaymentSheet;
