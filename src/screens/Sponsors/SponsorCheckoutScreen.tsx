import CreditCard from 'lucide-react-native/icons/credit-card';
import {useState} from 'react';
import type {SponsorProfile} from '../../../domain/api/sponsors';
import {formatShortMoney} from '../../../domain/money';
import {sponsorApi} from '../../api/sponsors';
import {UploadListenerContext} from '../../components/form/uploadContext';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/SubmitButton';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {usePurchasePayment} from '../../hooks/usePurchasePayment';
import type {ScreenProps} from '../../navigation/types';
import {PackageCard} from './PackageCard';
import {SponsorProfileFields, useSponsorProfileForm} from './SponsorProfileFields';

export function SponsorCheckoutScreen({navigation, route}: ScreenProps<'SponsorCheckout'>) {
  const {event, sponsorPackage} = route.params;
  const form = useSponsorProfileForm();
  const [isUploading, setIsUploading] = useState(false);
  const disableGuard = useDiscardGuard(form.formState.isDirty || isUploading);
  const [createSponsor] = sponsorApi.useCreateSponsorMutation();
  const payPackage = usePurchasePayment(
    async (body: SponsorProfile) =>
      (await createSponsor({params: {id: sponsorPackage.id}, body}).unwrap()).paymentIntentId,
  );
  const submission = useFormSubmit(form, async profile => {
    const paymentId = await payPackage(profile);
    if (paymentId) {
      disableGuard();
      // Removes this screen and the package list.
      navigation.pop(2);
      navigation.navigate('Sponsor', {eventId: event.id});
      navigation.navigate('Receipt', {paymentId});
    }
  });
  return (
    <Screen
      title="Become a sponsor"
      subtitle={event.title}
      footer={
        <SubmitButton
          action={submission}
          icon={CreditCard}
          disabled={isUploading}
          label={`Pay ${formatShortMoney(sponsorPackage.priceCents, event.currency)}`}
        />
      }>
      <PackageCard sponsorPackage={sponsorPackage} currency={event.currency} />
      <UploadListenerContext value={setIsUploading}>
        <SponsorProfileFields form={form} />
      </UploadListenerContext>
    </Screen>
  );
}
