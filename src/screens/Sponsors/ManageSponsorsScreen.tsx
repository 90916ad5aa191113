import Award from 'lucide-react-native/icons/award';
import Banknote from 'lucide-react-native/icons/banknote';
import Handshake from 'lucide-react-native/icons/handshake';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {isPackageSoldOut, type SponsorPackage, type Sponsorship} from '../../../domain/api/sponsors';
import {sumBy} from '../../../domain/collections';
import type {Currency} from '../../../domain/currencies';
import {formatShortMoney} from '../../../domain/money';
import {joinDetails} from '../../../domain/text';
import {useSponsorship} from '../../api/sponsors';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Section} from '../../components/Card';
import {Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {MenuSheet} from '../../components/Sheet';
import {EmptyState} from '../../components/StateViews';
import {StatTile} from '../../components/StatTile';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {PayoutSetupBanner} from '../Manage/PayoutNotice';
import {SponsorRow} from './SponsorRow';

function describePackage(
  {priceCents, soldCount, quantity, leadScanning}: SponsorPackage,
  currency: Currency,
): string {
  return joinDetails(
    formatShortMoney(priceCents, currency),
    `${soldCount}${quantity === null ? '' : ` of ${quantity}`} sold`,
    leadScanning && 'Lead scanning',
  );
}

function SponsorshipOverview({
  sponsorship: {event, packages, sponsors, acceptsCards},
  onRefresh,
}: {
  sponsorship: Sponsorship;
  onRefresh(): unknown;
}) {
  const navigation = useAppNavigation();
  const [isPackageMenuOpen, setIsPackageMenuOpen] = useState(false);
  const paidSponsors = sponsors.filter(({status}) => status === 'paid');
  const availablePackages = packages.filter(item => !isPackageSoldOut(item));
  const openNewPackage = () => navigation.navigate('SponsorPackageEditor', {event});
  const buildPackageRow = (
    sponsorPackage: SponsorPackage,
    screenName: 'SponsorPackageEditor' | 'OfflineSponsor',
  ) => ({
    icon: Award,
    title: sponsorPackage.name,
    subtitle: describePackage(sponsorPackage, event.currency),
    onPress: () => navigation.navigate(screenName, {event, sponsorPackage}),
  });

  if (packages.length + sponsors.length === 0) {
    return (
      <Screen title="Sponsors">
        <EmptyState
          icon={Handshake}
          title="Bring in sponsors"
          message="Offer packages on your event page. Sponsors pay by card, or you record their check."
          action={{label: 'Add a package', onPress: openNewPackage}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Sponsors"
      onRefresh={onRefresh}
      footer={
        event.status === 'published' &&
        availablePackages.length > 0 && (
          <Button icon={Banknote} label="Record cash or check" onPress={() => setIsPackageMenuOpen(true)} />
        )
      }>
      {!acceptsCards && <PayoutSetupBanner orgId={event.orgId} messagePrefix="Sponsors can pay by card" />}
      <Row align="stretch">
        <StatTile icon={Handshake} label="Sponsors" value={String(paidSponsors.length)} />
        <StatTile
          icon={Banknote}
          label="Sold"
          value={formatShortMoney(
            sumBy(paidSponsors, ({amountCents}) => amountCents),
            event.currency,
          )}
        />
      </Row>
      <Section title="Your sponsors">
        {sponsors.map(sponsor => (
          <SponsorRow key={sponsor.id} sponsor={sponsor} />
        ))}
        {sponsors.length === 0 && (
          <AppText color="textMuted">
            {event.status === 'draft'
              ? 'Packages go on sale when you publish the event.'
              : 'None yet. Sponsors choose a package on your event page.'}
          </AppText>
        )}
      </Section>
      <Section title="Packages">
        {packages.map(item => (
          <ListRow key={item.id} {...buildPackageRow(item, 'SponsorPackageEditor')} />
        ))}
        {event.status !== 'cancelled' && (
          <Button variant="secondary" icon={Plus} label="Add a package" onPress={openNewPackage} />
        )}
      </Section>
      {isPackageMenuOpen && (
        <MenuSheet
          title="Which package?"
          items={availablePackages.map(item => buildPackageRow(item, 'OfflineSponsor'))}
          onClose={() => setIsPackageMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

export function ManageSponsorsScreen({route}: ScreenProps<'ManageSponsors'>) {
  const query = useSponsorship(route.params.eventId);
  return (
    <QueryView query={query} screenTitle="Sponsors">
      {sponsorship => <SponsorshipOverview sponsorship={sponsorship} onRefresh={query.refetch} />}
    </QueryView>
  );
}
