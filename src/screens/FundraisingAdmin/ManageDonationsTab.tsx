import Banknote from 'lucide-react-native/icons/banknote';
import Heart from 'lucide-react-native/icons/heart';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/StateViews';
import {useAppNavigation} from '../../navigation/types';
import type {FundraisingTabProps} from '../Fundraising/GoalCard';
import {ContributionList} from './ContributionList';
import {ManageTabScreen} from './ManageTabScreen';

const EMPTY_MESSAGES = {
  draft: 'Guests can give once you publish the event.',
  published: 'Guests give from your event page, and each gift appears here.',
  cancelled: 'This event was cancelled, so guests can’t give to it.',
};

export function ManageDonationsTab({fundraising, header}: FundraisingTabProps) {
  const navigation = useAppNavigation();
  const {event, isConfigured, acceptsDonations} = fundraising;
  const openSettings = () => navigation.navigate('FundraisingSettings', {eventId: event.id});
  return (
    <ManageTabScreen
      event={event}
      footer={
        event.status === 'published' && (
          <Button
            icon={Banknote}
            variant={isConfigured ? 'primary' : 'secondary'}
            label="Record cash or check"
            onPress={() =>
              navigation.navigate('OfflinePayment', {eventId: event.id, currency: event.currency})
            }
          />
        )
      }>
      <ContributionList
        fundraising={fundraising}
        purpose="donation"
        emptyState={
          isConfigured || event.status === 'cancelled' ? (
            <EmptyState icon={Heart} title="No gifts yet" message={EMPTY_MESSAGES[event.status]} />
          ) : (
            <EmptyState
              icon={Heart}
              title="Invite guests to give"
              message="Set a goal, and a Give button appears on your event page."
              action={{label: 'Set up giving', onPress: openSettings}}
            />
          )
        }>
        {header}
        {!acceptsDonations && (
          <Banner
            tone="neutral"
            message="Gifts in the app are turned off."
            trailing={<Button isCompact variant="secondary" label="Change" onPress={openSettings} />}
          />
        )}
      </ContributionList>
    </ManageTabScreen>
  );
}
