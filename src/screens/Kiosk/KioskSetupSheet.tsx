import {useState} from 'react';
import {verifyStaffPin} from '../../../domain/staffPin';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {KioskEvent} from '../../store/kioskSlice';
import {enterKiosk, setStaffPin} from '../../store/kioskThunks';
import {BadgePrintingSwitch} from '../Badges/BadgePrintingSwitch';
import {usePrinterState} from '../Badges/useBadgePrintQueue';
import {PIN_INPUT_PROPS, StaffPinFields, useStaffPinForm} from './StaffPinFields';

/** An existing PIN is asked for too, so that nobody starts a kiosk that they cannot exit. */
export function KioskSetupSheet({event, onClose}: {event: KioskEvent; onClose(): void}) {
  const dispatch = useAppDispatch();
  const pinHash = useAppSelector(state => state.kiosk.staffPins[event.orgId]?.pinHash ?? '');
  const [isChoosingPin, setIsChoosingPin] = useState(!pinHash);
  const [pinField, setPinField] = useState<{value: string; error?: string}>({value: ''});
  const form = useStaffPinForm();
  const hasPrinter = usePrinterState(state => state.settings.device !== null);

  const startWithNewPin = useFormSubmit(form, async ({pin}) => {
    await dispatch(setStaffPin(event.orgId, pin));
    await dispatch(enterKiosk(event));
  });
  const startWithExistingPin = useAsyncAction(async () => {
    if (await verifyStaffPin(pinField.value, pinHash)) {
      await dispatch(enterKiosk(event));
    } else {
      setPinField({value: '', error: 'That isn’t your PIN.'});
    }
  }, 'inline');

  return (
    <Sheet
      title="Kiosk mode"
      onClose={onClose}
      footer={
        <SubmitButton action={isChoosingPin ? startWithNewPin : startWithExistingPin} label="Start kiosk" />
      }>
      <AppText color="textMuted">
        Guests check themselves in with the front camera. You’ll need your staff PIN to leave.
      </AppText>
      {isChoosingPin ? (
        <StaffPinFields form={form} />
      ) : (
        <>
          <TextField
            {...PIN_INPUT_PROPS}
            {...pinField}
            label="Your staff PIN"
            onChange={value => setPinField({value})}
          />
          <Button isCompact variant="text" label="Choose a new PIN" onPress={() => setIsChoosingPin(true)} />
        </>
      )}
      {!hasPrinter && (
        <BadgePrintingSwitch hint="No printer is paired. While this is on, guests see “Badge not printed”." />
      )}
      <Banner message="To keep guests from switching apps, also turn on Guided Access (iPhone, iPad) or app pinning (Android)." />
    </Sheet>
  );
}
