import CircleX from 'lucide-react-native/icons/circle-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import type {Lead} from '../../../domain/api/leads';
import {formatTime} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {showErrorToast} from '../../components/toast';
import {spacing} from '../../constants/theme';
import {useAppDispatch} from '../../store/hooks';
import {discardCaptures} from '../../sync/leadQueue';
import type {QueuedScan} from './useQueuedScans';

export function LeadCard({lead: {name, email, note}, onPress}: {lead: Lead; onPress(): void}) {
  return (
    <Card variant="outlined" style={styles.card} onPress={onPress}>
      <ListRow leading={<Avatar name={name} />} title={name} subtitle={email ?? 'No email on this ticket'} />
      {note !== '' && (
        <AppText variant="detail" numberOfLines={2} style={styles.note}>
          {note}
        </AppText>
      )}
    </Card>
  );
}

export function QueuedScanCard({
  scan,
  timezone,
  onAddNote,
}: {
  scan: QueuedScan;
  timezone: string;
  onAddNote(): void;
}) {
  const dispatch = useAppDispatch();
  const {rejectionMessage, notes} = scan;
  return (
    <Card style={styles.card}>
      <ListRow
        icon={rejectionMessage ? CircleX : CloudOff}
        tone={rejectionMessage ? 'danger' : 'warning'}
        title={`Scanned at ${formatTime(scan.scannedAt, timezone)}`}
        subtitle={rejectionMessage ?? 'Waiting to sync'}
        trailing={
          rejectionMessage ? (
            <IconButton
              icon={X}
              label="Discard scan"
              onPress={() => dispatch(discardCaptures(scan.captureIds)).catch(showErrorToast)}
            />
          ) : (
            <IconButton icon={NotebookPen} label="Add a note" onPress={onAddNote} />
          )
        }
      />
      {notes.length > 0 && (
        <AppText selectable variant="detail" style={styles.note}>
          {notes.join('\n')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs, gap: 0},
  note: {paddingVertical: spacing.xxs},
});
