import Mail from 'lucide-react-native/icons/mail';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useState} from 'react';
import type {Lead} from '../../../domain/api/leads';
import {formatDateTime} from '../../../domain/time';
import {sponsorApi} from '../../api/sponsors';
import {Banner} from '../../components/Banner';
import {ConfirmedActionButton} from '../../components/ConfirmedActionButton';
import {Column} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import type {SponsorViewProps} from '../Sponsors/SponsorQueryView';
import {NoteSheet} from './NoteSheet';

export function LeadSheet({sponsor, event, lead, onClose}: SponsorViewProps & {lead: Lead; onClose(): void}) {
  const openUrl = useOpenUrl();
  const [initialNote] = useState(lead.note);
  const [updateNote, {isSuccess}] = sponsorApi.useUpdateLeadNoteMutation();
  const [deleteLead] = sponsorApi.useDeleteLeadMutation();
  const params = {id: sponsor.id, leadId: lead.id};
  return (
    <NoteSheet
      title={lead.name}
      initialNote={initialNote}
      onClose={onClose}
      onSave={note => updateNote({params, body: {note, previousNote: lead.note}}).unwrap()}
      secondaryAction={
        <ConfirmedActionButton
          variant="dangerText"
          label="Delete lead"
          successMessage="Lead deleted"
          confirmation={{
            title: `Delete ${lead.name}?`,
            message: 'The lead and its note are removed for all your reps.',
            confirmLabel: 'Delete',
          }}
          onConfirm={() => deleteLead({params}).unwrap().then(onClose)}
        />
      }>
      <Column gap="xs">
        {lead.email && (
          <ListRow
            icon={Mail}
            title="Email"
            subtitle={lead.email}
            onPress={() => openUrl(`mailto:${lead.email}`)}
          />
        )}
        <ListRow
          icon={ScanLine}
          title={formatDateTime(lead.createdAt, event.timezone)}
          subtitle={lead.repName && `Scanned by ${lead.repName}`}
        />
      </Column>
      {lead.note !== initialNote && !isSuccess && (
        <Banner
          tone="warning"
          message={`A colleague changed this note. Saving replaces their version:\n“${lead.note}”`}
        />
      )}
    </NoteSheet>
  );
}
