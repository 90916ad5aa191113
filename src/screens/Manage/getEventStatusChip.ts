import type {EventSummary} from '../../../domain/api/events';
import {hasEventEnded} from '../../../domain/availability';
import type {ChipProps} from '../../components/Chip';

const EVENT_STATUS_CHIPS: Record<EventSummary['status'], ChipProps> = {
  draft: {label: 'Draft', tone: 'warning'},
  published: {label: 'Published', tone: 'success'},
  cancelled: {label: 'Cancelled', tone: 'danger'},
};

export function getEventStatusChip({status, endsAt}: EventSummary, currentTimeMs: number): ChipProps {
  return status === 'published' && hasEventEnded({endsAt}, currentTimeMs)
    ? {label: 'Ended', tone: 'neutral'}
    : EVENT_STATUS_CHIPS[status];
}
