import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ManagedEvent} from '../../../domain/api/management';
import {ROLE_LABELS} from '../../../domain/api/organizations';
import {hasAnyRole, ORGANIZER_ROLES} from '../../../domain/roles';
import {formatNumber, joinDetails} from '../../../domain/text';
import {AppText} from '../../components/AppText';
import {EventSummaryCard} from '../../components/EventSummaryCard';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {getEventStatusChip} from './getEventStatusChip';

function describeManagedEvent({roles, status, ticketCount, pendingApprovalCount}: ManagedEvent): string {
  if (!hasAnyRole(roles, ORGANIZER_ROLES)) {
    return [...new Set(roles)].map(role => ROLE_LABELS[role]).join(', ');
  }
  return status === 'draft'
    ? 'Finish setting up'
    : joinDetails(
        `${formatNumber(ticketCount)} registered`,
        pendingApprovalCount > 0 && `${pendingApprovalCount} to approve`,
      );
}

export function ManagedEventCard({event, onPress}: {event: ManagedEvent; onPress(): void}) {
  return (
    <EventSummaryCard event={event} chip={getEventStatusChip(event, useCurrentTime())} onPress={onPress}>
      <Row>
        <Column gap="none" grow>
          <AppText variant="bodyMedium">{describeManagedEvent(event)}</AppText>
          <AppText variant="detail" color="textMuted">
            {event.organizationName}
          </AppText>
        </Column>
        <Icon icon={ChevronRight} color="textMuted" />
      </Row>
    </EventSummaryCard>
  );
}
