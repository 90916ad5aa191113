import Share2 from 'lucide-react-native/icons/share-2';
import {useEffect} from 'react';
import {EVENT_KIND_LABELS, type EventDetail} from '../../../domain/api/events';
import {hasEventEnded} from '../../../domain/availability';
import {useEvent} from '../../api/events';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Banner, type BannerProps} from '../../components/Banner';
import {IconButton} from '../../components/Button';
import {Section} from '../../components/Card';
import {EventCover} from '../../components/EventCover';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useShareEvent} from '../../hooks/useShareEvent';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {recordRecentEvent} from '../../store/recentEvents';
import {EventSpeakerLink} from '../SpeakerPortal/SpeakerPortalCard';
import {EventSponsors} from '../Sponsors/EventSponsors';
import {SurveyLinkCard} from '../Survey/SurveyLinkCard';
import {EventFacts} from './EventFacts';
import {EventShortcuts} from './EventShortcuts';
import {TierPriceList} from './TierPriceList';
import {useEventFooter} from './useEventFooter';

function getStatusBanner(event: EventDetail, currentTimeMs: number): BannerProps | null {
  if (event.status === 'cancelled') {
    return {tone: 'danger', message: 'This event was cancelled.'};
  }
  if (event.status === 'draft') {
    return {tone: 'warning', message: 'This is a draft. Only your team can see it.'};
  }
  return hasEventEnded(event, currentTimeMs) ? {tone: 'neutral', message: 'This event has ended.'} : null;
}

function EventContent({event, onRefresh}: {event: EventDetail; onRefresh(): unknown}) {
  const dispatch = useAppDispatch();
  const openUrl = useOpenUrl();
  const shareEvent = useShareEvent(event);
  const footer = useEventFooter(event);
  const statusBanner = getStatusBanner(event, useCurrentTime());

  useEffect(() => {
    dispatch(recordRecentEvent(event)).catch(console.warn);
  }, [dispatch, event]);

  return (
    <Screen
      title="Event"
      headerRight={<IconButton icon={Share2} label="Share event" onPress={shareEvent} />}
      footer={footer}
      onRefresh={onRefresh}>
      <EventCover
        event={event}
        minHeight={194}
        subtitle={event.organizationName}
        chip={{label: EVENT_KIND_LABELS[event.kind]}}
      />
      {statusBanner && <Banner {...statusBanner} />}
      {event.viewerHoldsTicket && <SurveyLinkCard event={event} />}
      <EventFacts event={event} />
      <EventShortcuts event={event} />
      <EventSpeakerLink eventId={event.id} />
      <TierPriceList event={event} />
      {event.description !== '' && (
        <Section title="About">
          <AppText selectable>{event.description}</AppText>
        </Section>
      )}
      <EventSponsors event={event} />
      <Section title="Organizer">
        <ListRow
          leading={<Avatar name={event.organizationName} imageUrl={event.organizationLogoUrl} />}
          title={event.organizationName}
          subtitle={event.organizationEmail}
          onPress={event.organizationEmail ? () => openUrl(`mailto:${event.organizationEmail}`) : undefined}
        />
      </Section>
    </Screen>
  );
}

export function EventScreen({route}: ScreenProps<'Event'>) {
  const query = useEvent(route.params.idOrCode);
  return (
    <QueryView query={query} screenTitle="Event">
      {event => <EventContent event={event} onRefresh={query.refetch} />}
    </QueryView>
  );
}
