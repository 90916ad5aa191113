import Award from 'lucide-react-native/icons/award';
import MessageSquareHeart from 'lucide-react-native/icons/message-square-heart';
import type {EventSummary} from '../../../domain/api/events';
import type {Survey} from '../../../domain/api/surveys';
import {isSurveyOpen} from '../../../domain/surveys';
import {useSurvey} from '../../api/surveys';
import {Card} from '../../components/Card';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation} from '../../navigation/types';

function describeNextStep(survey: Survey | undefined): ListRowProps {
  const isCheckedIn = survey?.viewerTickets.some(({status}) => status === 'checked_in');
  return survey?.viewerHasResponded
    ? {
        icon: Award,
        title: 'Your certificate',
        subtitle: isCheckedIn ? 'Ready to view, save and share' : 'Locked: your ticket wasn’t checked in',
      }
    : {
        icon: MessageSquareHeart,
        title: 'Take the survey',
        subtitle: isCheckedIn ? 'It unlocks your certificate' : 'Short and anonymous',
      };
}

function OpenSurveyCard({eventId}: {eventId: string}) {
  const navigation = useAppNavigation();
  return (
    <Card variant="outlined">
      <ListRow
        {...describeNextStep(useSurvey(eventId).data)}
        tone="primary"
        onPress={() => navigation.navigate('Survey', {eventId})}
      />
    </Card>
  );
}

/** Leads a ticket holder to the survey and certificate, once the event has ended. */
export function SurveyLinkCard({event}: {event: EventSummary}) {
  return isSurveyOpen(event, useCurrentTime()) ? <OpenSurveyCard eventId={event.id} /> : null;
}
