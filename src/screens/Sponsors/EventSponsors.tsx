import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Handshake from 'lucide-react-native/icons/handshake';
import {StyleSheet} from 'react-native';
import type {EventDetail} from '../../../domain/api/events';
import {findSponsorRep, isPackageSoldOut, type SponsorListing} from '../../../domain/api/sponsors';
import {isEventOpen} from '../../../domain/availability';
import {formatShortMoney} from '../../../domain/money';
import {useSponsorship} from '../../api/sponsors';
import {AppText} from '../../components/AppText';
import {Card, Section} from '../../components/Card';
import {Column, Row} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {useAppNavigation} from '../../navigation/types';
import {useCurrentUser} from '../../store/hooks';
import {SponsorLogo} from './SponsorLogo';

function SponsorTile({listing}: {listing: SponsorListing}) {
  const openUrl = useOpenUrl();
  return (
    <Card
      variant="outlined"
      style={styles.tile}
      onPress={listing.websiteUrl ? () => openUrl(listing.websiteUrl) : undefined}>
      <Column align="center" gap="xs">
        <SponsorLogo sponsor={listing} width={96} height={52} />
        <Column align="center" gap="none">
          <AppText variant="labelBold" align="center">
            {listing.name}
          </AppText>
          <AppText variant="caption" color="textMuted" align="center">
            {listing.packageName}
          </AppText>
        </Column>
      </Column>
    </Card>
  );
}

export function EventSponsors({event}: {event: EventDetail}) {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const isOpen = isEventOpen(event, useCurrentTime());
  const {listings = [], packages = [], sponsors = []} = useSponsorship(event.id).data ?? {};
  const ownSponsors = sponsors.filter(sponsor => findSponsorRep(sponsor, user.id));
  const cheapestPackage = isOpen && packages.filter(item => !isPackageSoldOut(item)).at(-1);
  if (listings.length + ownSponsors.length === 0 && !cheapestPackage) {
    return null;
  }
  return (
    <Section title="Sponsors">
      {[...new Set(listings.map(({packageName}) => packageName))].map(packageName => (
        <Row key={packageName} wrap align="stretch">
          {listings
            .filter(listing => listing.packageName === packageName)
            .map(listing => (
              <SponsorTile key={listing.id} listing={listing} />
            ))}
        </Row>
      ))}
      {ownSponsors.map(({id, name}) => (
        <ListRow
          key={id}
          icon={BadgeCheck}
          title="Your sponsorship"
          subtitle={name}
          onPress={() => navigation.navigate('Sponsor', {eventId: event.id, sponsorId: id})}
        />
      ))}
      {cheapestPackage && (
        <ListRow
          icon={Handshake}
          title="Become a sponsor"
          subtitle={`Packages from ${formatShortMoney(cheapestPackage.priceCents, event.currency)}`}
          onPress={() => navigation.navigate('SponsorPackages', {eventId: event.id})}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({tile: {flexGrow: 1, flexBasis: '40%'}});
