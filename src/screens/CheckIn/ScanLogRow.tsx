import Undo2 from 'lucide-react-native/icons/undo-2';
import type {CheckInLogEntry, CheckInOutcome} from '../../../domain/api/checkIns';
import {joinDetails} from '../../../domain/text';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip, type ChipProps} from '../../components/Chip';
import {Column, Row} from '../../components/Layout';
import {METHOD_LABELS} from './describeScan';

const OUTCOME_CHIPS: Record<CheckInOutcome, ChipProps> = {
  accepted: {label: 'Checked in', tone: 'success'},
  duplicate: {label: 'Duplicate', tone: 'warning'},
  undone: {label: 'Undone', tone: 'neutral'},
  void: {label: 'Admitted on a void ticket', tone: 'danger'},
  transferred: {label: 'Admitted on a transferred code', tone: 'danger'},
};

interface ScanLogRowProps {
  entry: CheckInLogEntry;
  formatInstant(instant: string): string;
  onUndo(entry: CheckInLogEntry): void;
}

export function ScanLogRow({entry, formatInstant, onUndo}: ScanLogRowProps) {
  const {holderName, outcome, checkedInAt} = entry;
  return (
    <Card variant="outlined">
      <Row>
        <Column gap="xxs" grow>
          <AppText variant="bodyMedium">{holderName}</AppText>
          <AppText variant="detail" color="textMuted">
            {joinDetails(
              formatInstant(entry.at),
              METHOD_LABELS[entry.method],
              entry.method !== 'online' && entry.staffName,
            )}
          </AppText>
          <Row wrap gap="xs">
            <Chip {...OUTCOME_CHIPS[outcome]} />
            <AppText variant="caption" color="textMuted">
              {outcome === 'duplicate' && checkedInAt
                ? `First in at ${formatInstant(checkedInAt)}`
                : entry.tierName}
            </AppText>
          </Row>
        </Column>
        {outcome === 'accepted' && (
          <IconButton icon={Undo2} label={`Undo check-in of ${holderName}`} onPress={() => onUndo(entry)} />
        )}
      </Row>
    </Card>
  );
}
