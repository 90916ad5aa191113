import MailOpen from 'lucide-react-native/icons/mail-open';
import Ticket from 'lucide-react-native/icons/ticket';
import {accountApi} from '../../api/accounts';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {StatusMessage} from '../../components/StateViews';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {openLinkPath} from '../../navigation/linkRequests';
import type {ScreenProps} from '../../navigation/types';
import {useCurrentUser} from '../../store/hooks';

const SCREEN_TITLE = 'Invitation';

export function ClaimScreen({navigation, route}: ScreenProps<'Claim'>) {
  const user = useCurrentUser();
  const previewQuery = accountApi.usePreviewClaimLinkQuery({body: route.params});
  const [redeemClaimLink] = accountApi.useRedeemClaimLinkMutation();
  const redemption = useAsyncAction(async () => {
    const {linkPath} = await redeemClaimLink({body: route.params}).unwrap();
    navigation.goBack();
    openLinkPath(linkPath);
  }, 'inline');

  return (
    <QueryView query={previewQuery} screenTitle={SCREEN_TITLE}>
      {({kind, title}) => (
        <Screen title={SCREEN_TITLE} footer={<SubmitButton action={redemption} label="Accept" />}>
          <StatusMessage
            icon={kind === 'ticket' ? Ticket : MailOpen}
            title={title}
            message={
              kind === 'ticket' ? 'It will be added to this account.' : 'You’ll accept with this account.'
            }
          />
          <Card>
            <ListRow leading={<Avatar name={user.name} />} title={user.name} subtitle={user.email} />
          </Card>
        </Screen>
      )}
    </QueryView>
  );
}
