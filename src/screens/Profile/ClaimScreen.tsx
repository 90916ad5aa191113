import MailOpen from 'lucide-react-native/icons/mail-open';
import Ticket from 'lucide-react-native/icons/ticket';
import {accountApi} from '../../api/accounts';
import {isAccessError} from '../../api/apiError';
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
import {AccountSwitchButton} from './AccountSwitchButton';

export function ClaimScreen({navigation, route}: ScreenProps<'Claim'>) {
  const user = useCurrentUser();
  const previewQuery = accountApi.usePreviewClaimLinkQuery({body: route.params});
  const [redeemClaimLink] = accountApi.useRedeemClaimLinkMutation();
  const redemption = useAsyncAction(async () => {
    const {linkPath} = await redeemClaimLink({body: route.params}).unwrap();
    navigation.goBack();
    openLinkPath(linkPath);
  }, 'inline');
  const preview = previewQuery.currentData;
  const footer = !isAccessError(previewQuery.error) && (
    <>
      {preview && <SubmitButton action={redemption} label={preview.wasAccepted ? 'Open' : 'Accept'} />}
      <AccountSwitchButton linkPath={`claim/${route.params.claimToken}`} />
    </>
  );

  return (
    <Screen title="Invitation" footer={footer}>
      <QueryView query={{...previewQuery, data: preview}}>
        {({kind, title, wasAccepted}) => (
          <>
            <StatusMessage
              icon={kind === 'ticket' ? Ticket : MailOpen}
              title={title}
              message={
                wasAccepted
                  ? 'You’ve already accepted it with this account.'
                  : 'You’ll accept it with this account.'
              }
            />
            <Card>
              <ListRow leading={<Avatar name={user.name} />} title={user.name} subtitle={user.email} />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
