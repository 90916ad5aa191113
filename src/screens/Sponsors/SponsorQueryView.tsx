import Handshake from 'lucide-react-native/icons/handshake';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useState, type ComponentType} from 'react';
import {findSponsorRep, type Sponsor, type Sponsorship} from '../../../domain/api/sponsors';
import {useSponsorship} from '../../api/sponsors';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import type {SponsorParams} from '../../navigation/stacks/sponsors';
import {useCurrentUser} from '../../store/hooks';
import {SponsorRow} from './SponsorRow';

export interface SponsorViewProps extends Pick<Sponsorship, 'event' | 'isOrganizer'> {
  sponsor: Sponsor;
}

interface SponsorQueryViewProps extends SponsorParams {
  title: string;
  /** Admits only a rep whose package includes lead scanning. */
  requiresLeadScanning?: boolean;
  Content: ComponentType<SponsorViewProps>;
}

/** Renders `Content` for `sponsorId` or the user's own sponsor; a rep of several sponsors chooses first. */
export function SponsorQueryView({
  eventId,
  sponsorId,
  title,
  requiresLeadScanning,
  Content,
}: SponsorQueryViewProps) {
  const query = useSponsorship(eventId);
  const user = useCurrentUser();
  const [chosenId, setChosenId] = useState<string>();
  const selectedId = sponsorId ?? chosenId;
  const sponsors =
    query.data?.sponsors.filter(item =>
      selectedId ? item.id === selectedId : findSponsorRep(item, user.id),
    ) ?? [];
  const candidates = sponsors.filter(({leadScanning}) => leadScanning || !requiresLeadScanning);
  const [sponsor, otherSponsor] = candidates;
  return (
    // The stored response may predate the sponsor.
    <QueryView
      query={{...query, data: !sponsor && query.isFetching ? undefined : query.data}}
      screenTitle={title}>
      {({event, isOrganizer}) =>
        sponsor && !otherSponsor ? (
          <Content key={sponsor.id} sponsor={sponsor} event={event} isOrganizer={isOrganizer} />
        ) : (
          <Screen title={title} subtitle={sponsor && 'Choose a sponsorship'} onRefresh={query.refetch}>
            {candidates.map(item => (
              <SponsorRow key={item.id} sponsor={item} onPress={() => setChosenId(item.id)} />
            ))}
            {sponsors.length === 0 && (
              <EmptyState
                icon={Handshake}
                title="No sponsorship here"
                message="If you just paid, it appears once the payment clears. Otherwise, ask the sponsor or an organizer to invite you."
              />
            )}
            {sponsors.length > 0 && !sponsor && (
              <EmptyState
                icon={ScanLine}
                title="Lead scanning isn’t included"
                message={`Ask ${event.organizationName} about a package that includes it.`}
              />
            )}
          </Screen>
        )
      }
    </QueryView>
  );
}
