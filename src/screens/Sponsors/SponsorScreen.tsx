import Contact from 'lucide-react-native/icons/contact';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Receipt from 'lucide-react-native/icons/receipt';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {PAYMENT_METHOD_LABELS} from '../../../domain/api/payments';
import {findSponsorRep, type Sponsor} from '../../../domain/api/sponsors';
import {formatShortMoney} from '../../../domain/money';
import {formatCount, joinDetails} from '../../../domain/text';
import {sponsorApi} from '../../api/sponsors';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ConfirmedActionButton} from '../../components/ConfirmedActionButton';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {useCurrentUser} from '../../store/hooks';
import {useLeadExport} from '../Leads/useLeadExport';
import {formatWebsiteUrl, getSponsorBanner, getSponsorChip} from './describeSponsor';
import {ProfileReviewActions} from './ProfileReviewActions';
import {SponsorLogo} from './SponsorLogo';
import {SponsorQueryView, type SponsorViewProps} from './SponsorQueryView';
import {SponsorReps} from './SponsorReps';

function ProfileCard({sponsor}: {sponsor: Sponsor}) {
  const openUrl = useOpenUrl();
  return (
    <Card variant="outlined">
      <Column align="center" gap="xs">
        <SponsorLogo sponsor={sponsor} width={180} height={72} />
        <AppText variant="title" align="center">
          {sponsor.name}
        </AppText>
        <Row gap="xs" wrap justify="center">
          <Chip tone="accent" label={sponsor.packageName} />
          <Chip {...getSponsorChip(sponsor)} />
        </Row>
      </Column>
      {sponsor.websiteUrl !== '' && (
        <Button
          isCompact
          variant="text"
          icon={ExternalLink}
          label={formatWebsiteUrl(sponsor.websiteUrl)}
          onPress={() => openUrl(sponsor.websiteUrl)}
        />
      )}
    </Card>
  );
}

function SponsorDetails({sponsor, event, isOrganizer}: SponsorViewProps) {
  const navigation = useAppNavigation();
  const ownRep = findSponsorRep(sponsor, useCurrentUser().id);
  const leadExport = useLeadExport(sponsor);
  const [refundSponsor] = sponsorApi.useRefundSponsorMutation();
  const banner = getSponsorBanner(sponsor, isOrganizer);
  const isPaid = sponsor.status === 'paid';
  const canScan = ownRep && sponsor.leadScanning;
  const needsReview = isOrganizer && isPaid && sponsor.reviewStatus !== 'accepted';
  const screenParams = {eventId: event.id, sponsorId: sponsor.id};
  const amountText = formatShortMoney(sponsor.amountCents, event.currency);
  const leadCountText = formatCount(sponsor.leadCount, 'lead');
  return (
    <Screen
      title="Sponsorship"
      subtitle={event.title}
      footer={
        needsReview ? (
          <ProfileReviewActions sponsor={sponsor} />
        ) : (
          canScan && (
            <Button
              icon={ScanLine}
              label="Scan leads"
              onPress={() => navigation.navigate('LeadScanner', screenParams)}
            />
          )
        )
      }>
      {banner && <Banner {...banner} />}
      <ProfileCard sponsor={sponsor} />
      <Column gap="xs">
        {isPaid && (
          <ListRow
            icon={Pencil}
            title="Edit name, logo and link"
            onPress={() => navigation.navigate('SponsorProfile', {sponsor, isOrganizer})}
          />
        )}
        {canScan && (
          <ListRow
            icon={Contact}
            title="Leads"
            subtitle={leadCountText}
            onPress={() => navigation.navigate('LeadList', screenParams)}
          />
        )}
        {isOrganizer && sponsor.leadScanning && (
          <ListRow icon={Download} title="Export leads" subtitle={leadCountText} onPress={leadExport.run} />
        )}
        {(isOrganizer || ownRep?.isPayer) && (
          <ListRow
            icon={Receipt}
            title="Receipt"
            subtitle={joinDetails(amountText, PAYMENT_METHOD_LABELS[sponsor.paymentMethod])}
            onPress={() => navigation.navigate('Receipt', {paymentId: sponsor.paymentId})}
          />
        )}
        {isOrganizer && isPaid && !needsReview && <ProfileReviewActions sponsor={sponsor} />}
      </Column>
      {isPaid && <SponsorReps sponsor={sponsor} isOrganizer={isOrganizer} />}
      {isOrganizer && isPaid && (
        <ConfirmedActionButton
          variant="dangerText"
          label="Refund sponsorship"
          successMessage="Refund recorded"
          confirmation={{
            title: `Refund ${amountText} to ${sponsor.name}?`,
            message:
              'They come off the event page and their reps lose access. A card payment goes back to the card; cash or a check is yours to return.',
            confirmLabel: 'Refund',
          }}
          onConfirm={() => refundSponsor({params: {id: sponsor.id}}).unwrap()}
        />
      )}
    </Screen>
  );
}

export function SponsorScreen({route}: ScreenProps<'Sponsor'>) {
  return <SponsorQueryView {...route.params} title="Sponsorship" Content={SponsorDetails} />;
}
