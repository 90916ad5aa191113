import type {EventDetail} from '../../../domain/api/events';
import {needsPayoutSetup} from '../../../domain/eventSetup';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useAppNavigation} from '../../navigation/types';
import {useCanManageOrganization} from './useOrganizerOrganizations';

/** `messagePrefix` names what payouts enable. The button is shown only to a user who may set them up. */
export function PayoutSetupBanner({orgId, messagePrefix}: {orgId: string; messagePrefix: string}) {
  const navigation = useAppNavigation();
  const canSetUpPayouts = useCanManageOrganization(orgId);
  return (
    <Banner
      tone="warning"
      message={`${messagePrefix} once ${canSetUpPayouts ? 'payouts are set up' : 'an owner sets up payouts'}.`}
      trailing={
        canSetUpPayouts && (
          <Button
            isCompact
            variant="secondary"
            label="Set up"
            onPress={() => navigation.navigate('Payouts', {orgId})}
          />
        )
      }
    />
  );
}

/** Tells an organizer that the event's paid tickets cannot be bought yet. */
export function PayoutNotice({event}: {event: EventDetail}) {
  return needsPayoutSetup(event) ? (
    <PayoutSetupBanner orgId={event.orgId} messagePrefix="Paid tickets go on sale" />
  ) : null;
}
