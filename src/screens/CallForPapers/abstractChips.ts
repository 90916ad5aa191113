import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import moment from 'moment-timezone';
import type {Abstract, Cfp} from '../../../domain/api/callForPapers';
import type {RankedAbstract} from '../../../domain/api/decisions';
import {DECISION_LABELS, hasUnsentDecision, isCfpOpen} from '../../../domain/callForPapers';
import {joinDetails} from '../../../domain/text';
import type {ChipProps} from '../../components/Chip';

export const ABSTRACT_STATUS_CHIPS: Record<Abstract['status'], ChipProps> = {
  draft: {label: 'Draft, not submitted', tone: 'warning', icon: Pencil},
  submitted: {label: 'Submitted', tone: 'info', icon: Hourglass},
  withdrawn: {label: 'Withdrawn', icon: Undo2},
  accepted: {label: 'Accepted', tone: 'success', icon: CircleCheck},
  rejected: {label: 'Not accepted', icon: Ban},
};

/** The organizer's view, which includes decisions that are not sent yet. */
export function getDecisionChip(
  abstract: Pick<RankedAbstract, 'decision' | 'status' | 'sessionId'>,
): ChipProps {
  const {decision, sessionId} = abstract;
  if (sessionId) {
    return {label: 'In the program', tone: 'success', icon: CalendarCheck};
  }
  return decision
    ? {
        ...ABSTRACT_STATUS_CHIPS[decision],
        tone: decision === 'accepted' ? 'success' : 'danger',
        label: joinDetails(DECISION_LABELS[decision], hasUnsentDecision(abstract) && 'not sent'),
      }
    : {label: DECISION_LABELS.undecided};
}

export function getDeadlineChip(cfp: Cfp, currentTimeMs: number): ChipProps {
  return isCfpOpen(cfp, currentTimeMs)
    ? {label: `Closes ${moment(cfp.deadline).from(currentTimeMs)}`, tone: 'success', icon: Clock}
    : {label: 'Closed', icon: LockKeyhole};
}
