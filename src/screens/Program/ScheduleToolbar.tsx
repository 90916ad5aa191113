import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {formatTimeAndRoom} from '../../../domain/program/sessionText';
import {describeUnseenChange} from '../../../domain/schedule/changeMarkers';
import {REMINDER_LEAD_MINUTES} from '../../../domain/schedule/reminders';
import {formatCount, joinDetails} from '../../../domain/text';
import {formatDuration, MINUTE_MS} from '../../../domain/time';
import {notificationApi} from '../../api/notifications';
import {ActionBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FilterChip} from '../../components/Chip';
import {OptionSheet} from '../../components/form/SelectField';
import {Column, Row} from '../../components/Layout';
import {showErrorToast} from '../../components/toast';
import {SCREEN_GUTTER} from '../../constants/theme';
import {usePushPermission} from '../../hooks/usePushPermission';
import {useServices} from '../../services/context';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {markSessionsSeen, setReminderLeadMinutes} from '../../store/scheduleThunks';
import {useProgramContext, useScheduledSessions} from './programContext';
import {SessionSheet} from './SessionSheet';

function formatLeadTime(leadMinutes: number): string {
  return `${formatDuration(leadMinutes * MINUTE_MS)} before`;
}

const REMINDER_OPTIONS = [
  ...REMINDER_LEAD_MINUTES.map(value => ({value, label: formatLeadTime(value)})),
  {value: null, label: 'No reminders'},
];

function InexactAlarmNotice() {
  const {push} = useServices();
  return notificationApi.useGetExactAlarmPermissionQuery().data === false ? (
    <ActionBanner
      tone="warning"
      icon={AlarmClock}
      message="Reminders may come late until you allow alarms."
      actionLabel="Allow"
      onPress={() => push.openAlarmSettings().catch(showErrorToast)}
    />
  ) : null;
}

function ReminderSetting() {
  const dispatch = useAppDispatch();
  const leadMinutes = useAppSelector(state => state.schedule.reminderLeadMinutes);
  const {permission, enablePush} = usePushPermission();
  const [isOpen, setIsOpen] = useState(false);
  const isBlocked = leadMinutes !== null && permission !== undefined && permission !== 'granted';
  const isActive = leadMinutes !== null && !isBlocked;
  return (
    <>
      <Row gap="xxs" wrap>
        <FilterChip
          icon={isActive ? Bell : BellOff}
          label={isActive ? `Remind me ${formatLeadTime(leadMinutes)}` : 'Reminders off'}
          trailingIcon={ChevronDown}
          onPress={() => setIsOpen(true)}
        />
        {isBlocked && <Button isCompact variant="text" label="Allow notifications" onPress={enablePush} />}
        {isOpen && (
          <OptionSheet<number | null>
            title="Remind me"
            options={REMINDER_OPTIONS}
            value={leadMinutes}
            onChange={value => dispatch(setReminderLeadMinutes(value)).catch(showErrorToast)}
            onClose={() => setIsOpen(false)}
          />
        )}
      </Row>
      {isActive && <InexactAlarmNotice />}
    </>
  );
}

/** Covers every day, so that a session that moved to another day is not missed. */
function UnseenChangesNotice() {
  const dispatch = useAppDispatch();
  const {index} = useProgramContext();
  const {timezone} = index.event;
  const seenSlots = useAppSelector(state => state.schedule.seenSlots);
  const [isOpen, setIsOpen] = useState(false);
  const sessions = useScheduledSessions(index).filter(session =>
    describeUnseenChange(seenSlots[session.id], session, timezone),
  );
  if (sessions.length === 0) {
    if (isOpen) {
      setIsOpen(false);
    }
    return null;
  }
  const title = `${formatCount(sessions.length, 'session')} changed`;
  return (
    <>
      <ActionBanner
        icon={ArrowRightLeft}
        message={title}
        actionLabel="Review"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SessionSheet
          title={title}
          rows={sessions}
          formatDetails={session => joinDetails(session.dayText, formatTimeAndRoom(session))}
          footer={
            <Button
              label="Got it"
              onPress={() => dispatch(markSessionsSeen(sessions)).catch(showErrorToast)}
            />
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function ScheduleToolbar() {
  return (
    <Column gap="xs" style={styles.toolbar}>
      <ReminderSetting />
      <UnseenChangesNotice />
    </Column>
  );
}

const styles = StyleSheet.create({toolbar: {paddingHorizontal: SCREEN_GUTTER}});
