import Handshake from 'lucide-react-native/icons/handshake';
import {isPackageSoldOut} from '../../../domain/api/sponsors';
import {useSponsorship} from '../../api/sponsors';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import type {ScreenProps} from '../../navigation/types';
import {EmailOrganizerButton} from '../Event/EmailOrganizerButton';
import {PackageCard} from './PackageCard';

export function SponsorPackagesScreen({navigation, route}: ScreenProps<'SponsorPackages'>) {
  const query = useSponsorship(route.params.eventId);
  return (
    <Screen title="Become a sponsor" subtitle={query.data?.event.title} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({event, packages, acceptsCards}) =>
          packages.length === 0 ? (
            <EmptyState
              icon={Handshake}
              title="No packages on offer"
              message={`Ask ${event.organizationName} about sponsoring this event.`}
            />
          ) : (
            <>
              {!acceptsCards && (
                <Banner
                  message={`${event.organizationName} isn’t taking card payments yet. Ask them about paying by check.`}
                />
              )}
              {packages.map(sponsorPackage => (
                <PackageCard
                  key={sponsorPackage.id}
                  sponsorPackage={sponsorPackage}
                  currency={event.currency}>
                  {acceptsCards && !isPackageSoldOut(sponsorPackage) && (
                    <Button
                      label={`Choose ${sponsorPackage.name}`}
                      onPress={() => navigation.navigate('SponsorCheckout', {event, sponsorPackage})}
                    />
                  )}
                </PackageCard>
              ))}
              <EmailOrganizerButton eventId={event.id} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
