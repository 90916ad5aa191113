import type {ScanResultCardProps} from '../../components/scanner/ScanResultCard';
import type {CaptureOutcome} from '../../sync/leadQueue';

export function describeCaptureOutcome(outcome: CaptureOutcome): ScanResultCardProps {
  switch (outcome.kind) {
    case 'captured': {
      const {isNew, name, email} = outcome.lead;
      return {
        tone: isNew ? 'success' : 'warning',
        status: isNew ? 'New lead' : 'Already a lead',
        title: name,
        detail: email ?? 'No email on this ticket. Ask, and add it as a note.',
      };
    }
    case 'queued':
      return {
        tone: 'success',
        status: 'Saved on this phone',
        title: 'Scanned',
        detail: 'Their name appears once it syncs.',
      };
    case 'rejected':
      return {tone: 'danger', status: 'Not saved', title: 'No lead', detail: outcome.message};
  }
}
