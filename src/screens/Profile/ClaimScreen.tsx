import MailOpen from 'lucide-react-native/icons/mail-open';
import {accountApi} from '../../api/accounts';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {StatusMessage} from '../../components/StateViews';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {openLinkPath} from '../../navigation/linkRequests';
import type {ScreenProps} from '../../navigation/types';
import {useCurrentUser} from '../../store/hooks';

export function ClaimScreen({navigation, route}: ScreenProps<'Claim'>) {
  const user = useCurrentUser();
  const [redeemClaimLink] = accountApi.useRedeemClaimLinkMutation();
  const redemption = useAsyncAction(async () => {
    const {linkPath} = await redeemClaimLink({body: route.params}).unwrap();
    navigation.goBack();
    openLinkPath(linkPath);
  }, 'inline');

  return (
    <Screen title="Invitation" footer={<SubmitButton action={redemption} label="Accept" />}>
      <StatusMessage
        icon={MailOpen}
        title="You’re invited"
        message="Your ticket or invitation will be added to this account."
      />
      <Card>
        <ListRow leading={<Avatar name={user.name} />} title={user.name} subtitle={user.email} />
      </Card>
    </Screen>
  );
}
