import FileText from 'lucide-react-native/icons/file-text';
import Search from 'lucide-react-native/icons/search';
import {memo, useState, type ReactNode} from 'react';
import type {EventSummary} from '../../../domain/api/events';
import type {Contribution, ContributionPurpose, Fundraising} from '../../../domain/api/fundraising';
import {PAYMENT_METHOD_LABELS} from '../../../domain/api/payments';
import {formatMoney, formatShortMoney} from '../../../domain/money';
import {REFUND_STATUS_LABELS} from '../../../domain/receipts';
import {joinDetails} from '../../../domain/text';
import {formatDateTime, formatDay} from '../../../domain/time';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Column} from '../../components/Layout';
import {ListRow, ValueRow} from '../../components/ListRow';
import {QueryList} from '../../components/QueryList';
import {Sheet} from '../../components/Sheet';
import {EmptyState} from '../../components/StateViews';
import {useAppNavigation} from '../../navigation/types';
import {openReceiptPdf} from '../Orders/ReceiptScreen';
import {RefundButton} from './RefundButton';
import {useContributions} from './useContributions';

interface ContributionProps {
  contribution: Contribution;
  event: EventSummary;
}

function getPayerName({payerName, payerEmail}: Contribution): string {
  return payerName || (payerEmail ?? 'Guest');
}

function getRefundLabel({hasFailedRefund}: Contribution): string {
  return REFUND_STATUS_LABELS[hasFailedRefund ? 'failed' : 'succeeded'];
}

interface ContributionRowProps extends ContributionProps {
  onSelect(paymentId: string): void;
}

const ContributionRow = memo(({contribution, event, onSelect}: ContributionRowProps) => {
  const {paidAt, method, isAnonymous, hasFailedRefund, purpose, detail} = contribution;
  const netCents = contribution.amountCents - contribution.refundedCents;
  return (
    <ListRow
      leading={<Avatar name={getPayerName(contribution)} />}
      title={getPayerName(contribution)}
      subtitle={joinDetails(
        formatDay(paidAt, event.timezone),
        method !== 'card' && PAYMENT_METHOD_LABELS[method],
        isAnonymous && 'Anonymous',
        purpose === 'donation' && detail && 'Note',
      )}
      trailing={
        netCents > 0 ? (
          <AppText variant="bodyBold">{formatShortMoney(netCents, event.currency)}</AppText>
        ) : (
          <Chip label={getRefundLabel(contribution)} tone={hasFailedRefund ? 'danger' : 'neutral'} />
        )
      }
      onPress={() => onSelect(contribution.paymentId)}
    />
  );
});

function ContributionSheet({contribution, event, onClose}: ContributionProps & {onClose(): void}) {
  const navigation = useAppNavigation();
  const {paymentId, amountCents, refundedCents, payerEmail, detail} = contribution;
  const payerName = getPayerName(contribution);
  const openReceipt = () => {
    onClose();
    openReceiptPdf(navigation, paymentId, contribution.receiptNumber);
  };
  return (
    <Sheet title={payerName} onClose={onClose}>
      <Card>
        <Column gap="xxs">
          <ValueRow
            isEmphasized
            label={PAYMENT_METHOD_LABELS[contribution.method]}
            value={formatMoney(amountCents, event.currency)}
          />
          {refundedCents > 0 && (
            <ValueRow
              label={getRefundLabel(contribution)}
              value={`−${formatMoney(refundedCents, event.currency)}`}
            />
          )}
          <ValueRow label="Received" value={formatDateTime(contribution.paidAt, event.timezone)} />
          {payerEmail && <ValueRow label="Email" value={payerEmail} />}
          {contribution.isAnonymous && <ValueRow label="Shown to guests as" value="Anonymous" />}
        </Column>
        {detail ? <AppText>{contribution.purpose === 'donation' ? `“${detail}”` : detail}</AppText> : null}
      </Card>
      <Button variant="secondary" icon={FileText} label="View receipt" onPress={openReceipt} />
      {refundedCents < amountCents && (
        <RefundButton
          {...contribution}
          payerName={payerName}
          amountText={formatMoney(amountCents - refundedCents, event.currency)}
        />
      )}
    </Sheet>
  );
}

interface ContributionListProps {
  fundraising: Fundraising;
  purpose: ContributionPurpose;
  emptyState: ReactNode;
  children: ReactNode;
}

export function ContributionList({fundraising, purpose, emptyState, children}: ContributionListProps) {
  const {event} = fundraising;
  const {query, matches, searchField, isSearching} = useContributions(fundraising, purpose);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedContribution = selectedId && matches.find(({paymentId}) => paymentId === selectedId);
  return (
    <>
      <QueryList
        query={query}
        data={matches}
        onEndReached={query.loadNextPage}
        keyExtractor={contribution => contribution.paymentId}
        renderItem={({item}) => (
          <ContributionRow contribution={item} event={event} onSelect={setSelectedId} />
        )}
        emptyState={
          isSearching ? (
            <EmptyState
              icon={Search}
              title="No one found"
              message="Check the spelling, or try their email."
            />
          ) : (
            emptyState
          )
        }>
        {children}
        {searchField}
      </QueryList>
      {selectedContribution ? (
        <ContributionSheet
          contribution={selectedContribution}
          event={event}
          onClose={() => setSelectedId(null)}
        />
      ) : null}
    </>
  );
}
