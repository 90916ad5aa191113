import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {Session} from '../../../domain/api/program';
import {findDraftDoubleBookings, type BookedSession} from '../../../domain/program/doubleBookings';
import type {ProgramIndex} from '../../../domain/program/programIndex';
import type {SessionSlot} from '../../../domain/program/sessionChanges';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {useAudienceText} from './useAudienceText';

const MAX_WARNING_COUNT = 3;

export function DoubleBookingWarnings({program, draft}: {program: ProgramIndex; draft: BookedSession}) {
  return findDraftDoubleBookings(draft, program.sessions)
    .slice(0, MAX_WARNING_COUNT)
    .map(({resourceId, session}) => {
      const resourceName = [session.room, ...session.speakers].find(
        resource => resource?.id === resourceId,
      )?.name;
      return (
        <Banner
          key={resourceId + session.id}
          tone="warning"
          icon={TriangleAlert}
          message={`${resourceName} is also booked for “${session.title}”, ${session.startText} – ${session.endText}.`}
        />
      );
    });
}

export function AudienceNotice({session, nextSlot}: {session: Session; nextSlot: SessionSlot}) {
  return (
    <Row gap="xs" aria-live="polite">
      <Icon icon={Star} size={16} color="textAccent" />
      <AppText variant="label" color="textMuted" grow>
        {useAudienceText(session, nextSlot)}
      </AppText>
    </Row>
  );
}
