import FileText from 'lucide-react-native/icons/file-text';
import {receiptRoutes, type Receipt} from '../../../domain/api/receipts';
import {buildRoutePath} from '../../../domain/api/route';
import {
  formatReceiptTitle,
  getTaxStatement,
  listReceiptAmountLines,
  listReceiptDetailLines,
  type ReceiptLine,
} from '../../../domain/receipts';
import {useReceipt} from '../../api/receipts';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Divider, Row} from '../../components/Layout';
import {ValueRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {StatusMessage} from '../../components/StateViews';
import type {AppNavigation, ScreenProps} from '../../navigation/types';
import {describePayment} from './describePayment';

export function openReceiptPdf(
  navigation: AppNavigation,
  paymentId: string,
  number: number | null = null,
): void {
  const title = number === null ? 'Receipt' : formatReceiptTitle({number});
  navigation.navigate('PdfViewer', {
    title,
    fileName: `${title}.pdf`,
    path: buildRoutePath(receiptRoutes.getReceiptPdf, {params: {id: paymentId}}),
  });
}

function ReceiptLines({lines}: {lines: ReceiptLine[]}) {
  return (
    <Column gap="xxs">
      {lines.map((line, index) => (
        <ValueRow key={index} {...line} />
      ))}
    </Column>
  );
}

function ReceiptCard({receipt}: {receipt: Receipt}) {
  const taxStatement = getTaxStatement(receipt);
  return (
    <Card>
      <Column gap="none">
        <AppText role="heading" variant="heading">
          {formatReceiptTitle(receipt)}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {receipt.description}
        </AppText>
      </Column>
      <ReceiptLines lines={listReceiptAmountLines(receipt)} />
      <Divider />
      <ReceiptLines lines={listReceiptDetailLines(receipt)} />
      {taxStatement && (
        <AppText variant="caption" color="textMuted">
          {taxStatement}
        </AppText>
      )}
    </Card>
  );
}

/** The outcome of any payment, as its payer sees it. */
export function ReceiptScreen({route, navigation}: ScreenProps<'Receipt'>) {
  const {paymentId} = route.params;
  const query = useReceipt(paymentId);
  return (
    <QueryView query={query} screenTitle="Receipt">
      {receipt => (
        <Screen
          title={receipt.number === null ? 'Payment' : 'Receipt'}
          onRefresh={query.refetch}
          footer={
            <Row>
              {receipt.number !== null && (
                <Button
                  grow
                  variant="secondary"
                  icon={FileText}
                  label="View PDF"
                  onPress={() => openReceiptPdf(navigation, paymentId, receipt.number)}
                />
              )}
              <Button grow label="Done" onPress={navigation.goBack} />
            </Row>
          }>
          <StatusMessage {...describePayment(receipt)} />
          <ReceiptCard receipt={receipt} />
        </Screen>
      )}
    </QueryView>
  );
}
