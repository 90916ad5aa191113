import {fundraisingApi} from '../../api/fundraising';
import {useServerConfig} from '../../api/serverConfig';
import {requestConfirmation} from '../../components/confirmation';
import {SwitchField} from '../../components/form/ChoiceFields';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAppNavigation} from '../../navigation/types';
import {useCurrentUser} from '../../store/hooks';

export function BidAlertSwitch({eventId}: {eventId: string}) {
  const navigation = useAppNavigation();
  const {phone} = useCurrentUser();
  const params = {id: eventId};
  const hasSms = useServerConfig()?.hasSms;
  const alerts = fundraisingApi.useGetBidAlertsQuery({params}).data;
  const [saveAlerts] = fundraisingApi.useSaveBidAlertsMutation();
  const update = useAsyncAction(async (includeSms: boolean) => {
    const isConfirmed =
      phone ||
      (await requestConfirmation({
        title: 'Add your mobile number',
        message: 'We need it to text you about your bids.',
        confirmLabel: 'Add number',
      }));
    if (isConfirmed) {
      await saveAlerts({params, body: {includeSms}}).unwrap();
      if (!phone) {
        navigation.navigate('EditProfile');
      }
    }
  });
  return hasSms && alerts ? (
    <SwitchField
      label="Text me if I’m outbid or win"
      hint="For every item at this event. You always get a notification and an email."
      value={alerts.includeSms && Boolean(phone)}
      onChange={update.run}
    />
  ) : null;
}
