import KeyRound from 'lucide-react-native/icons/key-round';
import {useState} from 'react';
import {hashStaffPin} from '../../../domain/staffPin';
import {checkInApi} from '../../api/checkIns';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {generateId} from '../../utils/generateId';
import {StaffPinFields, useStaffPinForm} from './StaffPinFields';

interface StaffPinResetProps {
  orgId: string;
  userId: string;
  memberName: string;
}

function StaffPinResetSheet({orgId, userId, memberName, onClose}: StaffPinResetProps & {onClose(): void}) {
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

export function StaffPinResetButton(props: StaffPinResetProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon={KeyRound}
        label="Reset kiosk PIN"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <StaffPinResetSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
