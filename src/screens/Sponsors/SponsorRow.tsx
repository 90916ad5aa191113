import type {Sponsor} from '../../../domain/api/sponsors';
import {formatCount, joinDetails} from '../../../domain/text';
import {Chip} from '../../components/Chip';
import {ListRow} from '../../components/ListRow';
import {useAppNavigation} from '../../navigation/types';
import {getSponsorChip} from './describeSponsor';
import {SponsorLogo} from './SponsorLogo';

export function SponsorRow({sponsor, onPress}: {sponsor: Sponsor; onPress?(): void}) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<SponsorLogo sponsor={sponsor} />}
      title={sponsor.name}
      subtitle={joinDetails(
        sponsor.packageName,
        sponsor.leadScanning && formatCount(sponsor.leadCount, 'lead'),
      )}
      trailing={<Chip {...getSponsorChip(sponsor)} />}
      onPress={
        onPress ?? (() => navigation.navigate('Sponsor', {eventId: sponsor.eventId, sponsorId: sponsor.id}))
      }
    />
  );
}
