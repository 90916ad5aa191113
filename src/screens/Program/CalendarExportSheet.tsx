import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import {Platform} from 'react-native';
import {scheduleRoutes} from '../../../domain/api/schedule';
import {downloadFile, openLocalFile} from '../../api/fileTransfers';
import {scheduleApi, syncSchedule} from '../../api/schedule';
import {AppText} from '../../components/AppText';
import {ErrorBanner} from '../../components/Banner';
import {requestConfirmation} from '../../components/confirmation';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {LoadingState} from '../../components/StateViews';
import {showErrorToast, showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useServices} from '../../services/context';
import {useAppDispatch} from '../../store/hooks';
import {runAfterPaint} from '../../utils/runAfterPaint';
import {useProgramContext} from './programContext';

export function CalendarExportSheet({onClose}: {onClose(): void}) {
  const dispatch = useAppDispatch();
  const {clipboard} = useServices();
  const openUrl = useOpenUrl();
  const {event} = useProgramContext().index;
  const request = {params: {id: event.id}};
  const {data: subscription} = scheduleApi.useGetCalendarSubscriptionQuery(request);
  const [createSubscription] = scheduleApi.useCreateCalendarSubscriptionMutation();
  const [revokeSubscription] = scheduleApi.useRevokeCalendarSubscriptionMutation();
  const action = useAsyncAction(async (operation: () => Promise<unknown>) => {
    await dispatch(syncSchedule()).unwrap();
    await operation();
  }, 'inline');

  const getSubscriptionUrl = async () => (await createSubscription(request).unwrap()).url ?? '';
  const openSubscription = async () => openUrl((await getSubscriptionUrl()).replace(/^https?/, 'webcal'));
  const copyUrl = async () => {
    await clipboard.writeText(await getSubscriptionUrl());
    showToast('Link copied');
  };
  const openCalendarFile = async () => {
    const file = await dispatch(
      downloadFile(scheduleRoutes.exportSchedule, request, `${event.title} schedule.ics`),
    );
    // iOS presents the file from the root view controller, which cannot present while the sheet is open.
    onClose();
    runAfterPaint(() => dispatch(openLocalFile(file)).catch(showErrorToast));
  };
  const confirmRevocation = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Turn off your calendar link?',
      message: `Calendars that follow your schedule for ${event.title} will stop updating.`,
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (isConfirmed) {
      await action.run(() =>
        revokeSubscription(request)
          .unwrap()
          .then(() => showToast('Link turned off')),
      );
    }
  };

  return (
    <Sheet title="Add to calendar" onClose={onClose}>
      <ErrorBanner error={action.error} />
      {/* Android has no built-in handler for webcal URLs. */}
      {Platform.OS !== 'android' && (
        <ListRow
          icon={CalendarSync}
          title="Subscribe"
          subtitle="Follows your stars and any changes"
          onPress={() => action.run(openSubscription)}
        />
      )}
      <ListRow
        icon={Copy}
        title="Copy subscription link"
        subtitle="For “From URL” in Google Calendar or Outlook"
        onPress={() => action.run(copyUrl)}
      />
      <ListRow
        icon={Download}
        title="Export a calendar file"
        subtitle="Your schedule as it is now"
        onPress={() => action.run(openCalendarFile)}
      />
      {subscription?.url ? (
        <ListRow icon={Link2Off} tone="danger" title="Turn off the link" onPress={confirmRevocation} />
      ) : null}
      {action.isRunning ? (
        <LoadingState />
      ) : (
        <AppText variant="detail" color="textMuted">
          Anyone you give the link to can see the sessions you starred.
        </AppText>
      )}
    </Sheet>
  );
}
