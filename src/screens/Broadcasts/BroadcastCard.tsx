import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import type {Broadcast} from '../../../domain/api/broadcasts';
import type {EventDetail} from '../../../domain/api/events';
import {joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip, type ChipProps} from '../../components/Chip';
import {IconTile} from '../../components/Icon';
import {Column, Row} from '../../components/Layout';
import {ProgressBar} from '../../components/ProgressBar';
import {CHANNELS, describeAudience, describeOutcomes} from './broadcastText';

const STATUS_CHIPS: Record<Broadcast['status'], ChipProps> = {
  draft: {label: 'Draft', icon: Pencil},
  scheduled: {label: 'Scheduled', tone: 'info', icon: Clock},
  sending: {label: 'Sending', tone: 'warning', icon: Send},
  sent: {label: 'Sent', tone: 'success', icon: CircleCheck},
  failed: {label: 'Failed', tone: 'danger', icon: CircleAlert},
};

export function BroadcastCard({
  event,
  broadcast,
  onPress,
}: {
  event: EventDetail;
  broadcast: Broadcast;
  onPress?(): void;
}) {
  const {status, sendAt, sentCount, skippedCount, failedCount} = broadcast;
  const channel = CHANNELS[broadcast.channel];
  return (
    <Card variant="outlined" onPress={onPress}>
      <Row align="flex-start">
        <IconTile icon={channel.icon} />
        <Column gap="none" grow>
          <AppText variant="bodyMedium" numberOfLines={2}>
            {broadcast.subject || broadcast.body}
          </AppText>
          <AppText variant="detail" color="textMuted">
            {joinDetails(channel.label, describeAudience(event, broadcast))}
          </AppText>
        </Column>
      </Row>
      <Row gap="xs" justify="space-between" wrap>
        <Chip {...STATUS_CHIPS[status]} />
        {sendAt && status !== 'draft' && (
          <AppText variant="detail" color="textMuted">
            {formatDateTime(sendAt, event.timezone)}
          </AppText>
        )}
      </Row>
      {status === 'sending' && (
        <ProgressBar
          label="Sending"
          fraction={(sentCount + skippedCount + failedCount) / broadcast.recipientCount}
        />
      )}
      {status !== 'draft' && status !== 'scheduled' && (
        <AppText variant="label" color={failedCount > 0 ? 'danger' : 'text'}>
          {describeOutcomes(broadcast)}
        </AppText>
      )}
    </Card>
  );
}
