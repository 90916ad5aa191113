import Contact from 'lucide-react-native/icons/contact';
import Download from 'lucide-react-native/icons/download';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import type {Lead} from '../../../domain/api/leads';
import {formatCount, joinDetails} from '../../../domain/text';
import {useLeads} from '../../api/sponsors';
import {Button, IconButton} from '../../components/Button';
import {SearchField} from '../../components/form/TextField';
import {QueryList} from '../../components/QueryList';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {useSearchResults} from '../../hooks/useSearchResults';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {enqueueCapture} from '../../sync/leadQueue';
import {SponsorQueryView, type SponsorViewProps} from '../Sponsors/SponsorQueryView';
import {LeadCard, QueuedScanCard} from './LeadCards';
import {LeadSheet} from './LeadSheet';
import {NoteSheet} from './NoteSheet';
import {useLeadExport} from './useLeadExport';
import {useQueuedScans, type QueuedScan} from './useQueuedScans';

const NO_LEADS: Lead[] = [];

function getLeadSearchText({name, email, note}: Lead): string {
  return `${name} ${email ?? ''} ${note}`;
}

function LeadList(props: SponsorViewProps) {
  const {sponsor, event} = props;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const query = useLeads(sponsor.id);
  const queuedScans = useQueuedScans(sponsor.id);
  const leadExport = useLeadExport(sponsor);
  const [searchText, setSearchText] = useState('');
  const [selectedItem, setSelectedItem] = useState<Lead | QueuedScan | null>(null);
  const closeSheet = () => setSelectedItem(null);
  const leads = query.data?.items ?? NO_LEADS;
  const matches = useSearchResults(leads, searchText, getLeadSearchText);
  return (
    <Screen
      layout="fill"
      title="Leads"
      subtitle={joinDetails(sponsor.name, query.data && formatCount(leads.length, 'lead'))}
      headerRight={
        leads.length > 0 && (
          <IconButton
            icon={Download}
            label="Export leads"
            disabled={leadExport.isRunning}
            onPress={leadExport.run}
          />
        )
      }
      footer={
        <Button
          icon={ScanLine}
          label="Scan leads"
          onPress={() =>
            navigation.navigate('LeadScanner', {eventId: event.id, sponsorId: sponsor.id}, {pop: true})
          }
        />
      }>
      <QueryList<Lead | QueuedScan>
        query={query}
        data={searchText ? matches : [...queuedScans, ...matches]}
        keyExtractor={({id}) => id}
        renderItem={({item}) =>
          'captureIds' in item ? (
            <QueuedScanCard scan={item} timezone={event.timezone} onAddNote={() => setSelectedItem(item)} />
          ) : (
            <LeadCard lead={item} onPress={() => setSelectedItem(item)} />
          )
        }
        emptyState={
          searchText ? (
            <EmptyState icon={Search} title="No matches" message="Try part of a name, an email or a note." />
          ) : (
            <EmptyState
              icon={Contact}
              title="No leads yet"
              message="Scan a guest’s ticket, pass or badge. Your whole team’s leads appear here."
            />
          )
        }>
        {(leads.length > 0 || searchText !== '') && (
          <SearchField label="Search leads" value={searchText} onChange={setSearchText} />
        )}
      </QueryList>
      {selectedItem &&
        ('captureIds' in selectedItem ? (
          <NoteSheet
            title="Add a note"
            onSave={note => dispatch(enqueueCapture(sponsor.id, selectedItem.ticket, note))}
            onClose={closeSheet}
          />
        ) : (
          <LeadSheet
            {...props}
            lead={leads.find(({id}) => id === selectedItem.id) ?? selectedItem}
            onClose={closeSheet}
          />
        ))}
    </Screen>
  );
}

export function LeadListScreen({route}: ScreenProps<'LeadList'>) {
  return <SponsorQueryView {...route.params} requiresLeadScanning title="Leads" Content={LeadList} />;
}
