import type {EventDetail} from '../../../domain/api/events';
import {needsPayoutSetup} from '../../../domain/eventSetup';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {useAppNavigation} from '../../navigation/types';
import {useCanManageOrganization} from './useOrganizerOrganizations';

/** Tells an organizer that the event's paid tickets cannot be bought yet. */
export function PayoutNotice({event}: {event: EventDetail}) {
  const navigation = useAppNavigation();
  const canSetUpPayouts = useCanManageOrganization(event.orgId);
  if (!needsPayoutSetup(event)) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={`Paid tickets go on sale once ${canSetUpPayouts ? 'payouts are set up' : 'an owner sets up payouts'}.`}
      trailing={
        canSetUpPayouts && (
          <Button
            isCompact
            variant="secondary"
            label="Set up"
            onPress={() => navigation.navigate('Payouts', {orgId: event.orgId})}
          />
        )
      }
    />
  );
}
