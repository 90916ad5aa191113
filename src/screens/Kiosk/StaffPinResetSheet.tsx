import {hashStaffPin} from '../../../domain/staffPin';
import {checkInApi} from '../../api/checkIns';
import {AppText} from '../../components/AppText';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {generateId} from '../../utils/generateId';
import {StaffPinFields, useStaffPinForm} from './StaffPinFields';

interface StaffPinResetSheetProps {
  orgId: string;
  userId: string;
  memberName: string;
  onClose(): void;
}

export function StaffPinResetSheet({orgId, userId, memberName, onClose}: StaffPinResetSheetProps) {
  const [resetStaffPin] = checkInApi.useResetStaffPinMutation();
  const form = useStaffPinForm();
  const submission = useFormSubmit(form, async ({pin}) => {
    await resetStaffPin({
      params: {id: orgId, userId},
      body: {pinHash: await hashStaffPin(pin, generateId())},
    }).unwrap();
    onClose();
    showToast('Kiosk PIN reset');
  });
  return (
    <Sheet
      title="Reset kiosk PIN"
      onClose={onClose}
      footer={<SubmitButton action={submission} label="Reset PIN" />}>
      <AppText color="textMuted">{`Choose a new PIN for ${memberName}. A kiosk they started accepts it as soon as that device is online.`}</AppText>
      <StaffPinFields form={form} />
    </Sheet>
  );
}
