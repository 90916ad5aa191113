import {useEvent} from '../../api/events';
import {QueryView} from '../../components/QueryView';
import type {ScreenProps} from '../../navigation/types';
import {ManualRegistrationForm} from '../Registrations/ManualRegistrationForm';

const SCREEN_TITLE = 'Walk-in';

export function WalkInScreen({
  navigation,
  route: {
    params: {eventId},
  },
}: ScreenProps<'WalkIn'>) {
  return (
    <QueryView query={useEvent(eventId)} screenTitle={SCREEN_TITLE}>
      {event => (
        <ManualRegistrationForm
          event={event}
          title={SCREEN_TITLE}
          submitLabel="Register and check in"
          onRegistered={({tickets}) =>
            navigation.popTo('CheckIn', {eventId, walkInTicketIds: tickets.map(({id}) => id)})
          }
        />
      )}
    </QueryView>
  );
}
