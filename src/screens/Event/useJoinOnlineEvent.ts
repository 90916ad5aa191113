import {isTransientError} from '../../api/apiError';
import {surveyApi} from '../../api/surveys';
import {requestConfirmation} from '../../components/confirmation';
import {showToast} from '../../components/toast';
import {useOpenUrl} from '../../hooks/useOpenUrl';

/** Opens the join link at once, and records the user's attendance alongside. */
export function useJoinOnlineEvent(eventId: string): (joinUrl: string) => void {
  const openUrl = useOpenUrl();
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
    } else if (isTransientError(error) && (await confirmRetry())) {
      await recordAttendance();
    }
  };
  return joinUrl => {
    recordAttendance();
    openUrl(joinUrl);
  };
}
