import Award from 'lucide-react-native/icons/award';
import Lock from 'lucide-react-native/icons/lock';
import {certificateRoutes} from '../../../domain/api/certificates';
import {buildRoutePath} from '../../../domain/api/route';
import type {Survey} from '../../../domain/api/surveys';
import {CERTIFICATE_LOCK_MESSAGES, getCertificateLockReason} from '../../../domain/certificates';
import {formatCount, joinDetails} from '../../../domain/text';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useAppNavigation} from '../../navigation/types';
import {EmailOrganizerButton} from '../Event/EmailOrganizerButton';

function CertificateCard({survey, ticket}: {survey: Survey; ticket: Survey['viewerTickets'][number]}) {
  const navigation = useAppNavigation();
  const {creditHours, viewerTickets, viewerHasResponded} = survey;
  const lockReason = getCertificateLockReason(ticket.status, viewerHasResponded);
  if (lockReason) {
    return (
      <Card>
        <ListRow
          icon={Lock}
          tone="neutral"
          title={joinDetails('Certificate locked', viewerTickets.length > 1 && ticket.holderName)}
          subtitle={CERTIFICATE_LOCK_MESSAGES[lockReason]}
        />
        {lockReason === 'check_in_required' && <EmailOrganizerButton eventId={survey.event.id} />}
      </Card>
    );
  }
  const openCertificate = () =>
    navigation.navigate('PdfViewer', {
      title: 'Certificate',
      path: buildRoutePath(certificateRoutes.getCertificate, {params: {id: ticket.id}}),
      fileName: `Certificate - ${ticket.holderName}.pdf`,
    });
  return (
    <Card variant="accent">
      <ListRow
        icon={Award}
        tone="plain"
        title="Certificate of attendance"
        subtitle={joinDetails(
          ticket.holderName,
          creditHours !== null && formatCount(creditHours, 'credit hour'),
        )}
      />
      <Button label="View certificate" onPress={openCertificate} />
    </Card>
  );
}

/** One card for each of the viewer's tickets, those that are checked in first. */
export function CertificateList({survey, maxCount}: {survey: Survey; maxCount?: number}) {
  return [...survey.viewerTickets]
    .sort((left, right) => Number(right.status === 'checked_in') - Number(left.status === 'checked_in'))
    .slice(0, maxCount)
    .map(ticket => <CertificateCard key={ticket.id} survey={survey} ticket={ticket} />);
}
