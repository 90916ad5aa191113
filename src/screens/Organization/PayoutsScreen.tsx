import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import type {PayoutBalance, PayoutSummary} from '../../../domain/api/payouts';
import {formatMoney} from '../../../domain/money';
import {joinDetails} from '../../../domain/text';
import {organizationApi} from '../../api/organizations';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Layout';
import {ValueRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {StatusMessage, type StatusMessageProps} from '../../components/StateViews';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {ScreenProps} from '../../navigation/types';
import {useServices} from '../../services/context';
import {FailedRefundBanner} from '../Registrations/FailedRefundBanner';

const POLLING_INTERVAL_MS = 10_000;

const STATUS_MESSAGES: Record<PayoutSummary['status'], StatusMessageProps> = {
  none: {
    icon: Landmark,
    title: 'Get paid to your bank',
    message:
      'Connect your organization’s bank account on our payment processor’s secure page. Card sales open as soon as it’s active. Free tickets work already.',
  },
  pending: {
    icon: Hourglass,
    tone: 'warning',
    title: 'Finish connecting your bank',
    message:
      'The payment processor still needs your bank details, or is checking them. Card sales stay closed until then, and we’ll tell you when they open.',
  },
  active: {
    icon: CircleCheck,
    tone: 'success',
    title: 'Payouts are active',
    message: 'Card payments go to your organization’s bank account through the payment processor.',
  },
  unavailable: {
    icon: Landmark,
    tone: 'neutral',
    title: 'Card payments aren’t available',
    message:
      'This Turnout server has no payment processor. You can still offer free tickets and record cash and checks.',
  },
};

const SETUP_LABELS: Partial<Record<PayoutSummary['status'], string>> = {
  none: 'Set up payouts',
  pending: 'Continue setup',
  active: 'Manage bank account',
};

function BalanceCard({
  balance: {currency, isCard, collectedCents, refundedCents, netCents},
}: {
  balance: PayoutBalance;
}) {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {joinDetails(isCard ? 'Card payments' : 'Cash and checks', currency)}
      </AppText>
      <ValueRow label="Collected" value={formatMoney(collectedCents, currency)} />
      <ValueRow label="Refunded" value={formatMoney(refundedCents, currency)} />
      <Divider />
      <ValueRow isEmphasized label="Net" value={formatMoney(netCents, currency)} />
    </Card>
  );
}

export function PayoutsScreen({route}: ScreenProps<'Payouts'>) {
  const {checkout} = useServices();
  const request = {params: {id: route.params.orgId}};
  const query = organizationApi.useGetPayoutSummaryQuery(request, {
    pollingInterval: POLLING_INTERVAL_MS,
    skipPollingIfUnfocused: true,
  });
  const [createPayoutAccount] = organizationApi.useCreatePayoutAccountMutation();
  const setupAction = useAsyncAction(async () => {
    const {onboardingUrl} = await createPayoutAccount(request).unwrap();
    await checkout.presentCheckout(onboardingUrl, 'sheet');
    // The repeated request refreshes the account's status.
    await createPayoutAccount(request).unwrap();
  }, 'inline');
  const setupLabel = query.data && SETUP_LABELS[query.data.status];

  return (
    <Screen
      title="Payouts"
      onRefresh={query.refetch}
      footer={
        setupLabel && (
          <SubmitButton
            action={setupAction}
            label={setupLabel}
            variant={query.data?.status === 'active' ? 'secondary' : 'primary'}
          />
        )
      }>
      <QueryView query={query}>
        {({status, balances, failedRefunds}) => (
          <>
            <StatusMessage {...STATUS_MESSAGES[status]} />
            {failedRefunds.map(({id, amountCents, currency, payerName, description}) => (
              <FailedRefundBanner
                key={id}
                refundId={id}
                message={`A ${formatMoney(amountCents, currency)} refund to ${payerName} failed (${description}).`}
              />
            ))}
            {balances.map(balance => (
              <BalanceCard key={`${balance.currency} ${balance.isCard}`} balance={balance} />
            ))}
            {balances.length === 0 && status === 'active' && (
              <Banner
                tone="neutral"
                message="Nothing collected yet. Your totals appear here after the first payment."
              />
            )}
            <AppText variant="detail" color="textMuted" align="center">
              {balances.length > 0 && 'Totals cover all events, before the processor’s fees. '}
              Turnout never stores bank or card numbers.
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
