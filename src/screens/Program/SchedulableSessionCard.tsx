import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo, useContext} from 'react';
import {formatCount} from '../../../domain/text';
import {SessionCard, type SessionCardProps} from '../../components/program/SessionCard';
import {SelectedSessionIdContext, useProgramContext} from './programContext';
import {ScheduleToggle} from './ScheduleToggle';
import {useScheduleStatus} from './useScheduleStatus';

interface SchedulableSessionCardProps extends Pick<
  SessionCardProps,
  'session' | 'overline' | 'details' | 'style'
> {
  /** The label of an orange chip, such as "Up next". */
  highlight?: string;
  isConflictHidden?: boolean;
}

/** A session card with its star, and with chips for a conflict and for a change that the user has not seen. */
export const SchedulableSessionCard = memo(
  ({highlight, isConflictHidden, ...cardProps}: SchedulableSessionCardProps) => {
    const {session} = cardProps;
    const {openSession} = useProgramContext();
    const {isScheduled, conflictingSessions, unseenChange, canToggle, toggleScheduled} =
      useScheduleStatus(session);
    const isSelected = useContext(SelectedSessionIdContext) === session.id;
    const conflictCount = isConflictHidden ? 0 : conflictingSessions.length;
    return (
      <SessionCard
        {...cardProps}
        isSelected={isSelected}
        chips={[
          highlight ? {label: highlight, tone: 'primary'} : null,
          unseenChange && !session.isCancelled
            ? {label: unseenChange, tone: 'info', icon: ArrowRightLeft}
            : null,
          conflictCount > 0 && {
            label: `Overlaps ${formatCount(conflictCount, 'starred session')}`,
            tone: 'warning',
            icon: TriangleAlert,
          },
        ]}
        trailing={
          canToggle && (
            <ScheduleToggle title={session.title} isScheduled={isScheduled} onPress={toggleScheduled} />
          )
        }
        onPress={() => openSession(session)}
      />
    );
  },
);
