import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Contact from 'lucide-react-native/icons/contact';
import Keyboard from 'lucide-react-native/icons/keyboard';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {useState} from 'react';
import {formatCount, joinDetails} from '../../../domain/text';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Column, Row} from '../../components/Layout';
import {ScannerScreen} from '../../components/scanner/ScannerScreen';
import {ScanResultCard} from '../../components/scanner/ScanResultCard';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useIsOffline} from '../../store/hooks';
import {SponsorQueryView, type SponsorViewProps} from '../Sponsors/SponsorQueryView';
import {describeCaptureOutcome} from './describeCaptureOutcome';
import {NoteSheet} from './NoteSheet';
import {TicketCodeSheet} from './TicketCodeSheet';
import {useLeadScanner} from './useLeadScanner';
import {useQueuedScans} from './useQueuedScans';

function LeadScanner({sponsor}: SponsorViewProps) {
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const {latestScan, scanCode, addNote} = useLeadScanner(sponsor.id);
  const queuedCount = useQueuedScans(sponsor.id).filter(scan => !scan.rejectionMessage).length;
  const [sheetName, setSheetName] = useState<'note' | 'code' | null>(null);
  const closeSheet = () => setSheetName(null);
  const lead = latestScan?.outcome.kind === 'captured' ? latestScan.outcome.lead : null;
  const savedTicket = latestScan?.outcome.kind === 'rejected' ? null : latestScan?.ticket;
  const syncText = joinDetails(
    isOffline && 'Offline',
    queuedCount > 0 && `${formatCount(queuedCount, 'scan')} queued`,
  );
  return (
    <ScannerScreen
      title="Scan leads"
      subtitle={joinDetails(sponsor.name, formatCount(sponsor.leadCount, 'lead'))}
      isPaused={sheetName !== null}
      fallbackMessage="You can still type a guest’s ticket code."
      onScan={scanCode}
      notices={
        <Row justify="center">
          <Chip tone="dark" icon={isOffline ? CloudOff : CloudCheck} label={syncText || 'All leads synced'} />
        </Row>
      }
      panel={
        <>
          {latestScan ? (
            <ScanResultCard {...describeCaptureOutcome(latestScan.outcome)} />
          ) : (
            <Column gap="xxs">
              <AppText variant="heading" color="textInverse" align="center">
                Scan a ticket, pass or badge
              </AppText>
              <AppText variant="detail" color="scannerTextMuted" align="center">
                Ask first: it shares their name and email with you.
              </AppText>
            </Column>
          )}
          {savedTicket && (
            <Button icon={NotebookPen} label="Add a note" onPress={() => setSheetName('note')} />
          )}
          <Row align="stretch">
            <Button
              grow
              variant="dark"
              icon={Keyboard}
              label="Type code"
              onPress={() => setSheetName('code')}
            />
            <Button
              grow
              variant="dark"
              icon={Contact}
              label="Leads"
              onPress={() =>
                navigation.navigate(
                  'LeadList',
                  {eventId: sponsor.eventId, sponsorId: sponsor.id},
                  {pop: true},
                )
              }
            />
          </Row>
        </>
      }>
      {sheetName === 'code' && <TicketCodeSheet onSubmit={scanCode} onClose={closeSheet} />}
      {sheetName === 'note' && latestScan?.ticket && (
        <NoteSheet
          title={lead?.name ?? 'Add a note'}
          onSave={addNote.bind(null, latestScan.ticket)}
          onClose={closeSheet}>
          {lead?.note ? <Banner tone="neutral" icon={NotebookPen} message={lead.note} /> : null}
        </NoteSheet>
      )}
    </ScannerScreen>
  );
}

export function LeadScannerScreen({route}: ScreenProps<'LeadScanner'>) {
  return <SponsorQueryView {...route.params} requiresLeadScanning title="Scan leads" Content={LeadScanner} />;
}
