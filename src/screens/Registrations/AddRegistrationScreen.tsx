import {useEvent} from '../../api/events';
import {QueryView} from '../../components/QueryView';
import {showToast} from '../../components/toast';
import type {ScreenProps} from '../../navigation/types';
import {ManualRegistrationForm} from './ManualRegistrationForm';

const SCREEN_TITLE = 'Add a registration';

export function AddRegistrationScreen({navigation, route}: ScreenProps<'AddRegistration'>) {
  return (
    <QueryView query={useEvent(route.params.eventId)} screenTitle={SCREEN_TITLE}>
      {event => (
        <ManualRegistrationForm
          event={event}
          title={SCREEN_TITLE}
          submitLabel="Add registration"
          onRegistered={({buyerName}) => {
            navigation.goBack();
            showToast(`${buyerName} is registered`);
          }}
        />
      )}
    </QueryView>
  );
}
