import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import type {Survey} from '../../../domain/api/surveys';
import {isSurveyOpen} from '../../../domain/surveys';
import {formatDateTime} from '../../../domain/time';
import {useSurvey} from '../../api/surveys';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {StatusMessage, type StatusMessageProps} from '../../components/StateViews';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import type {ScreenProps} from '../../navigation/types';
import {CertificateList} from './CertificateList';
import {SurveyForm} from './SurveyForm';

function getStatusMessage({event, viewerHasResponded, viewerTickets}: Survey): StatusMessageProps {
  if (viewerHasResponded) {
    return {
      icon: Heart,
      title: 'Thank you!',
      message: `Your answers went to ${event.organizationName} without your name.`,
    };
  }
  return viewerTickets.length === 0
    ? {
        icon: Clock,
        title: 'For ticket holders',
        message: 'You can read their answers in this event’s Reports.',
      }
    : {
        icon: Clock,
        title: 'The survey opens after the event',
        message: `Come back on ${formatDateTime(event.endsAt, event.timezone)}. We’ll remind you.`,
      };
}

export function SurveyScreen({route}: ScreenProps<'Survey'>) {
  const query = useSurvey(route.params.eventId);
  const currentTimeMs = useCurrentTime();
  return (
    <QueryView query={query} screenTitle="Survey">
      {survey =>
        isSurveyOpen(survey.event, currentTimeMs) &&
        !survey.viewerHasResponded &&
        survey.viewerTickets.length > 0 ? (
          <SurveyForm key={survey.event.id} survey={survey} />
        ) : (
          <Screen title="Survey" subtitle={survey.event.title} onRefresh={query.refetch}>
            <StatusMessage {...getStatusMessage(survey)} />
            <CertificateList survey={survey} />
          </Screen>
        )
      }
    </QueryView>
  );
}
