import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Rocket from 'lucide-react-native/icons/rocket';
import Ticket from 'lucide-react-native/icons/ticket';
import type {EventDetail} from '../../../domain/api/events';
import {hasEventEnded} from '../../../domain/availability';
import {needsPayoutSetup} from '../../../domain/eventSetup';
import {formatCount} from '../../../domain/text';
import {formatEventHours} from '../../../domain/time';
import {eventEditorApi} from '../../api/eventEditor';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {requestConfirmation} from '../../components/confirmation';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation} from '../../navigation/types';
import {PlanLimitRow} from '../Plan/PlanRows';
import {useCanManageOrganization} from './useOrganizerOrganizations';

function ChecklistRow({isComplete, icon, ...rowProps}: ListRowProps & {isComplete: boolean}) {
  return <ListRow {...rowProps} icon={isComplete ? Check : icon} tone={isComplete ? 'success' : 'accent'} />;
}

/** What is left to do for a draft. */
export function PublishChecklist({event}: {event: EventDetail}) {
  const navigation = useAppNavigation();
  const [publishEvent] = eventEditorApi.usePublishEventMutation();
  const canManageOrganization = useCanManageOrganization(event.orgId);
  const {id: eventId, orgId, tiers, customFields, acceptsCards} = event;
  const hasEnded = hasEventEnded(event, useCurrentTime());
  const hasTiers = tiers.length > 0;

  const publication = useAsyncAction(async () => {
    const isConfirmed =
      !needsPayoutSetup(event) ||
      (await requestConfirmation({
        title: 'Publish without payouts?',
        message:
          'People can see the event and get free tickets. Paid tickets go on sale once payouts are set up.',
        confirmLabel: 'Publish',
      }));
    if (isConfirmed) {
      await publishEvent({params: {id: eventId}}).unwrap();
      navigation.navigate('ShareEvent', {eventId});
      showToast('Your event is published');
    }
  }, 'inline');

  return (
    <Card>
      <AppText role="heading" variant="heading">
        Before you publish
      </AppText>
      <ChecklistRow
        isComplete={!hasEnded}
        icon={CalendarDays}
        title="Event details"
        subtitle={hasEnded ? 'Its dates have passed. Choose new ones.' : formatEventHours(event)}
        onPress={() => navigation.navigate('EventDetails', {eventId})}
      />
      <ChecklistRow
        isComplete={hasTiers}
        icon={Ticket}
        title={hasTiers ? 'Tickets' : 'Add a ticket'}
        subtitle={hasTiers ? formatCount(tiers.length, 'ticket type') : 'Needed to publish. Free or paid.'}
        onPress={() => navigation.navigate(hasTiers ? 'TicketSetup' : 'TierEditor', {eventId})}
      />
      {tiers.some(tier => tier.priceCents > 0) && (
        <ChecklistRow
          isComplete={acceptsCards}
          icon={Landmark}
          title={acceptsCards ? 'Payouts' : 'Set up payouts'}
          subtitle={
            acceptsCards
              ? 'Ready for card payments'
              : `Needed to sell paid tickets.${canManageOrganization ? '' : ' Ask an owner.'}`
          }
          onPress={canManageOrganization ? () => navigation.navigate('Payouts', {orgId}) : undefined}
        />
      )}
      <ChecklistRow
        isComplete={customFields.length > 0}
        icon={ListChecks}
        title="Registration questions"
        subtitle={customFields.length > 0 ? formatCount(customFields.length, 'question') : 'Optional'}
        onPress={() => navigation.navigate('CustomFieldList', {eventId})}
      />
      {canManageOrganization && <PlanLimitRow orgId={orgId} onOpen={publication.clearError} />}
      <SubmitButton
        action={publication}
        icon={Rocket}
        label="Publish event"
        disabled={hasEnded || !hasTiers}
      />
      <Button
        isCompact
        variant="text"
        label="Preview as an attendee"
        onPress={() => navigation.navigate('Event', {idOrCode: eventId})}
      />
    </Card>
  );
}
