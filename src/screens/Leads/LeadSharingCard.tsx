import {LEAD_SHARING_NOTICE} from '../../../domain/leads';
import {sponsorApi, useLeadSharing} from '../../api/sponsors';
import {Card} from '../../components/Card';
import {SwitchField} from '../../components/form/ChoiceFields';
import {useAsyncAction} from '../../hooks/useAsyncAction';

/** The holder's notice and opt-out, for an event with lead scanning. */
export function LeadSharingCard({eventId}: {eventId: string}) {
  const {data, isFetching} = useLeadSharing(eventId);
  const [saveSharing, {data: savedData}] = sponsorApi.useSaveLeadSharingMutation();
  const update = useAsyncAction((isSharing: boolean) =>
    saveSharing({params: {id: eventId}, body: {isSharing}}).unwrap(),
  );
  const sharing = (isFetching && savedData) || data;
  return sharing?.hasLeadScanning ? (
    <Card variant="outlined">
      <SwitchField
        label="Share with sponsors"
        value={sharing.isSharing}
        onChange={update.run}
        hint={
          sharing.isSharing
            ? LEAD_SHARING_NOTICE
            : 'Sponsors get nothing from a scan, and you’re hidden from their lists in Turnout.'
        }
      />
    </Card>
  ) : null;
}
