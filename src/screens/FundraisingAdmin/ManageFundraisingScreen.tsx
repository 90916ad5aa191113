import {useState} from 'react';
import type {ContributionPurpose, Fundraising} from '../../../domain/api/fundraising';
import {formatShortMoney} from '../../../domain/money';
import {joinDetails} from '../../../domain/text';
import {useFundraising} from '../../api/fundraising';
import {QueryView} from '../../components/QueryView';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {ScreenProps} from '../../navigation/types';
import {GoalCard} from '../Fundraising/GoalCard';
import {PayoutSetupBanner} from '../Manage/PayoutNotice';
import {ManageAuctionTab} from './ManageAuctionTab';
import {ManageDonationsTab} from './ManageDonationsTab';
import {ManageRaffleTab} from './ManageRaffleTab';

const TABS = [
  {value: 'donation', label: 'Gifts'},
  {value: 'auction', label: 'Auction'},
  {value: 'raffle', label: 'Raffle'},
] as const;
const TAB_COMPONENTS = {donation: ManageDonationsTab, auction: ManageAuctionTab, raffle: ManageRaffleTab};

function ManageTabs({fundraising}: {fundraising: Fundraising}) {
  const [purpose, setPurpose] = useState<ContributionPurpose>('donation');
  const {currency, orgId} = fundraising.event;
  const totals = TABS.map(
    ({value, label}) =>
      `${label}\u00a0${formatShortMoney(fundraising.raisedCentsByPurpose[value], currency)}`,
  );
  const Tab = TAB_COMPONENTS[purpose];
  const header = (
    <>
      <GoalCard fundraising={fundraising} caption={joinDetails(...totals)} />
      {!fundraising.acceptsCards && (
        <PayoutSetupBanner orgId={orgId} messagePrefix="Guests can pay by card" />
      )}
      <SegmentedControl options={TABS} value={purpose} onChange={setPurpose} />
    </>
  );
  return <Tab fundraising={fundraising} header={header} />;
}

export function ManageFundraisingScreen({route}: ScreenProps<'ManageFundraising'>) {
  return (
    <QueryView query={useFundraising(route.params.eventId)} screenTitle="Fundraising">
      {fundraising => <ManageTabs fundraising={fundraising} />}
    </QueryView>
  );
}
