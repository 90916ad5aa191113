import Contact from 'lucide-react-native/icons/contact';
import Handshake from 'lucide-react-native/icons/handshake';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type {EventDetail} from '../../../domain/api/events';
import {ORGANIZER_ROLES} from '../../../domain/roles';
import {useSponsorship} from '../../api/sponsors';
import {Chip} from '../../components/Chip';
import type {EventTool} from '../Manage/types';
import {getSponsorChip} from './describeSponsor';

function PendingReviewBadge({event}: {event: EventDetail}) {
  const pendingCount = useSponsorship(event.id).data?.sponsors.filter(
    ({status, reviewStatus}) => status === 'paid' && reviewStatus === 'pending',
  ).length;
  return pendingCount ? <Chip tone="warning" label={`${pendingCount} to review`} /> : null;
}

/** Also stores the sponsorship on the phone, which lets the scanner open offline. */
function SponsorStatusBadge({event}: {event: EventDetail}) {
  const [sponsor, otherSponsor] = useSponsorship(event.id).data?.sponsors ?? [];
  return sponsor && !otherSponsor ? <Chip {...getSponsorChip(sponsor)} /> : null;
}

export const sponsorsTool: EventTool = {
  title: 'Sponsors',
  icon: Handshake,
  roles: ORGANIZER_ROLES,
  openScreen: (navigation, event) => navigation.navigate('ManageSponsors', {eventId: event.id}),
  Badge: PendingReviewBadge,
};

export const sponsorRepTools: EventTool[] = [
  {
    title: 'Scan leads',
    icon: ScanLine,
    roles: ['sponsor'],
    isPrimary: true,
    openScreen: (navigation, event) => navigation.navigate('LeadScanner', {eventId: event.id}),
  },
  {
    title: 'Leads',
    icon: Contact,
    roles: ['sponsor'],
    openScreen: (navigation, event) => navigation.navigate('LeadList', {eventId: event.id}),
  },
  {
    title: 'Your sponsorship',
    icon: Handshake,
    roles: ['sponsor'],
    openScreen: (navigation, event) => navigation.navigate('Sponsor', {eventId: event.id}),
    Badge: SponsorStatusBadge,
  },
];
