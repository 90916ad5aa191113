import {useEvent} from '../../api/events';
import {QueryView} from '../../components/QueryView';
import type {ScreenProps} from '../../navigation/types';
import {ManualRegistrationForm} from '../Registrations/ManualRegistrationForm';

const TITLE = 'Walk-in';

export function WalkInScreen({
  navigation,
  route: {
    params: {eventId},
  },
}: ScreenProps<'WalkIn'>) {
  return (
    <QueryView query={useEvent(eventId)} screenTitle={TITLE}>
      {event => (
        <ManualRegistrationForm
          event={event}
          title={TITLE}
          submitLabel="Register and check in"
          onRegistered={({tickets}) =>
            navigation.popTo('CheckIn', {eventId, walkInTicketIds: tickets.map(({id}) => id)})
          }
        />
      )}
    </QueryView>
  );
}
