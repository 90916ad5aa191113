import type {Fundraising} from '../../../domain/api/fundraising';
import {formatCount, joinDetails} from '../../../domain/text';
import {useFundraising} from '../../api/fundraising';
import {Banner} from '../../components/Banner';
import {QueryView} from '../../components/QueryView';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {ScreenProps} from '../../navigation/types';
import {AuctionTab} from './AuctionTab';
import {DonateTab} from './DonateTab';
import {GoalCard} from './GoalCard';
import {RaffleTab} from './RaffleTab';
import {useDonationForm} from './useDonationForm';

const TABS = [
  {value: 'donate', label: 'Donate', availabilityField: 'acceptsDonations'},
  {value: 'auction', label: 'Auction', availabilityField: 'hasAuction'},
  {value: 'raffle', label: 'Raffle', availabilityField: 'hasRaffle'},
] as const;
export type FundraisingTabName = (typeof TABS)[number]['value'];

const EVENT_STATUS_NOTICES = {
  draft: 'This is a preview. Giving opens when the event is published.',
  cancelled: 'This event was cancelled, so giving has closed.',
};

function FundraisingTabs({
  fundraising,
  route,
  navigation,
}: ScreenProps<'Fundraising'> & {fundraising: Fundraising}) {
  const {event, cause, donationCount} = fundraising;
  const donationForm = useDonationForm(fundraising);
  const tabs = TABS.filter(({availabilityField}) => fundraising[availabilityField]);
  const tabName = (tabs.find(({value}) => value === route.params.tab) ?? tabs[0])?.value ?? 'donate';
  const header = (
    <>
      <GoalCard
        fundraising={fundraising}
        caption={joinDetails(
          cause || `For ${event.organizationName}`,
          donationCount > 0 && formatCount(donationCount, 'gift'),
        )}
      />
      {tabs.length > 1 && (
        <SegmentedControl options={tabs} value={tabName} onChange={tab => navigation.setParams({tab})} />
      )}
      {event.status !== 'published' && <Banner tone="warning" message={EVENT_STATUS_NOTICES[event.status]} />}
    </>
  );
  switch (tabName) {
    case 'donate':
      return <DonateTab fundraising={fundraising} header={header} form={donationForm} />;
    case 'auction':
      return <AuctionTab fundraising={fundraising} header={header} />;
    case 'raffle':
      return <RaffleTab fundraising={fundraising} header={header} />;
  }
}

export function FundraisingScreen(props: ScreenProps<'Fundraising'>) {
  return (
    <QueryView query={useFundraising(props.route.params.eventId)} screenTitle="Give">
      {fundraising => <FundraisingTabs key={fundraising.event.id} {...props} fundraising={fundraising} />}
    </QueryView>
  );
}
