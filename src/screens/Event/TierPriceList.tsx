import {Fragment} from 'react';
import type {EventDetail} from '../../../domain/api/events';
import {hasEventEnded} from '../../../domain/availability';
import {formatPrice} from '../../../domain/money';
import {AppText} from '../../components/AppText';
import {Section} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Divider, Row} from '../../components/Layout';
import {getTierChip} from '../../components/statusChips';
import {useCurrentTime} from '../../hooks/useCurrentTime';

export function TierPriceList({event}: {event: EventDetail}) {
  const currentTimeMs = useCurrentTime();
  if (event.tiers.length === 0 || event.status === 'cancelled' || hasEventEnded(event, currentTimeMs)) {
    return null;
  }
  return (
    <Section
      title="Tickets"
      trailing={event.requiresApproval && <Chip tone="info" label="Approval required" />}>
      {event.tiers.map(tier => {
        const chip = getTierChip(event, tier, currentTimeMs);
        return (
          <Fragment key={tier.id}>
            <Row>
              <Row gap="xs" wrap grow>
                <AppText variant="bodyMedium">{tier.name}</AppText>
                {chip && <Chip {...chip} />}
              </Row>
              <AppText variant="bodyBold">{formatPrice(tier.priceCents, event.currency)}</AppText>
            </Row>
            <Divider />
          </Fragment>
        );
      })}
    </Section>
  );
}
