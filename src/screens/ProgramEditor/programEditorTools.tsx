import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mic from 'lucide-react-native/icons/mic';
import type {EventDetail} from '../../../domain/api/events';
import {ORGANIZER_ROLES} from '../../../domain/roles';
import {describeMissingMaterials} from '../../../domain/speakerMaterials';
import {speakerPortalApi} from '../../api/speakerPortal';
import {Chip} from '../../components/Chip';
import type {EventTool} from '../Manage/types';

function IncompleteSpeakersBadge({event}: {event: EventDetail}) {
  const {currentData} = speakerPortalApi.useListSpeakersQuery(
    {params: {id: event.id}},
    {skip: !event.features.includes('program')},
  );
  const count = currentData?.items.filter(describeMissingMaterials).length;
  return count ? <Chip tone="warning" label={`${count} still owing`} /> : null;
}

export const programTool: EventTool = {
  title: 'Program',
  icon: CalendarDays,
  roles: ORGANIZER_ROLES,
  openScreen: (navigation, {id}) => navigation.navigate('ProgramEditor', {eventId: id}),
};

export const speakersTool: EventTool = {
  title: 'Speakers',
  icon: Mic,
  roles: ORGANIZER_ROLES,
  Badge: IncompleteSpeakersBadge,
  openScreen: (navigation, {id}) => navigation.navigate('SpeakerManagement', {eventId: id}),
};
