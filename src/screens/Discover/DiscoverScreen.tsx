import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {EVENT_KIND_LABELS} from '../../../domain/api/events';
import {parseEventCode} from '../../../domain/codes';
import {joinDetails} from '../../../domain/text';
import {formatShortEventDays} from '../../../domain/time';
import {getErrorMessage, isAccessError} from '../../api/apiError';
import {eventApi} from '../../api/events';
import {Section} from '../../components/Card';
import {EventCover} from '../../components/EventCover';
import {TextField} from '../../components/form/TextField';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {SubmitButton} from '../../components/SubmitButton';
import {Touchable} from '../../components/Touchable';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useLocalRecord} from '../../hooks/useLocalRecord';
import {useAppNavigation} from '../../navigation/types';
import {RECENT_EVENTS_RECORD} from '../../store/recentEvents';

export function DiscoverScreen() {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const recentEvents = useLocalRecord(RECENT_EVENTS_RECORD);
  const [fetchEvent] = eventApi.useLazyGetEventQuery();
  const [input, setInput] = useState<{text: string; error?: string}>({text: ''});

  const lookup = useAsyncAction(async () => {
    const code = parseEventCode(input.text);
    if (!code) {
      setInput({...input, error: 'Type the event’s code, or paste its link.'});
      return;
    }
    try {
      const event = await fetchEvent({params: {idOrCode: code}}).unwrap();
      setInput({text: ''});
      navigation.navigate('Event', {idOrCode: event.code});
    } catch (error) {
      if (!isAccessError(error)) {
        throw error;
      }
      setInput({...input, error: getErrorMessage(error)});
    }
  }, 'inline');

  return (
    <Screen variant="tab" title="Discover">
      <TextField
        label="Event code or link"
        icon={Search}
        placeholder="From your invitation"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        value={input.text}
        error={input.error}
        onChange={text => setInput({text})}
        onSubmitEditing={lookup.run}
      />
      <SubmitButton action={lookup} label="Find event" />
      {recentEvents === null && (
        <EmptyState
          icon={Compass}
          title="Got an invitation?"
          message="Every event has a short code and a link. Events you open stay here for next time."
        />
      )}
      {recentEvents && (
        <Section title="Recently opened">
          {recentEvents.map(event => (
            <Touchable key={event.id} onPress={() => navigation.navigate('Event', {idOrCode: event.code})}>
              <EventCover
                event={event}
                minHeight={150}
                chip={{label: EVENT_KIND_LABELS[event.kind]}}
                subtitle={joinDetails(formatShortEventDays(event, currentTimeMs), event.venue)}
              />
            </Touchable>
          ))}
        </Section>
      )}
    </Screen>
  );
}
