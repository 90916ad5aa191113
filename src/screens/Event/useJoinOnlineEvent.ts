import {isTransientError} from '../../api/apiError';
import {useEvent} from '../../api/events';
import {surveyApi} from '../../api/surveys';
import {requestConfirmation} from '../../components/confirmation';
import {showToast} from '../../components/toast';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useOpenUrl} from '../../hooks/useOpenUrl';

/** Opens the join link at once, and records the user's attendance alongside. */
export function useJoinOnlineEvent(eventId: string): (joinUrl: string) => void {
  const openUrl = useOpenUrl();
  const event = useEvent(eventId).data;
  const currentTimeMs = useCurrentTime();
  const [recordOnlineAttendance] = surveyApi.useRecordOnlineAttendanceMutation();
  // A dialog, unlike a toast, is still there when the user returns from the meeting app.
  const confirmRetry = () =>
    requestConfirmation({
      title: 'We couldn’t check you in',
      message: 'Retry before the event ends, so that you can get your certificate.',
      confirmLabel: 'Retry',
    });
  const recordAttendance = async (): Promise<void> => {
    const {data, error} = await recordOnlineAttendance({params: {id: eventId}});
    if (data?.isCheckedIn) {
      showToast('You’re checked in');
    } else if (data && event?.viewerHoldsTicket && Date.parse(event.startsAt) > currentTimeMs) {
      showToast('You’re early. Join from here again when it starts to be checked in.', {tone: 'info'});
    } else if (isTransientError(error) && (await confirmRetry())) {
      await recordAttendance();
    }
  };
  return joinUrl => {
    recordAttendance();
    openUrl(joinUrl);
  };
}
