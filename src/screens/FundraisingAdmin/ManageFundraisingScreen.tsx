import {useState} from 'react';
import type {ContributionPurpose, Fundraising} from '../../../domain/api/fundraising';
import {formatShortMoney} from '../../../domain/money';
import {joinDetails} from '../../../domain/text';
import {useFundraising} from '../../api/fundraising';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {QueryView} from '../../components/QueryView';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {GoalCard} from '../Fundraising/GoalCard';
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
  const navigation = useAppNavigation();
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
        <Banner
          tone="warning"
          message="Set up payouts to take card payments."
          trailing={
            <Button
              isCompact
              variant="secondary"
              label="Set up"
              onPress={() => navigation.navigate('Organization', {orgId})}
            />
          }
        />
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
