import type {Cfp} from '../../../domain/api/callForPapers';
import {formatDateTime} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Row} from '../../components/Layout';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {getDeadlineChip} from './abstractChips';

export function DeadlineCard({cfp}: {cfp: Cfp}) {
  const currentTimeMs = useCurrentTime();
  return (
    <Card variant="accent">
      <Row justify="space-between" wrap>
        <AppText variant="label" color="textMuted">
          Deadline
        </AppText>
        <Chip {...getDeadlineChip(cfp, currentTimeMs)} />
      </Row>
      <AppText variant="title">{formatDateTime(cfp.deadline, cfp.event.timezone)}</AppText>
    </Card>
  );
}
