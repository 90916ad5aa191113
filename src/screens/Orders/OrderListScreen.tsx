import Receipt from 'lucide-react-native/icons/receipt';
import {formatDate} from '../../../domain/time';
import {useOrders} from '../../api/orders';
import {useReceipts} from '../../api/receipts';
import {AppText} from '../../components/AppText';
import {ErrorBanner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ItemList} from '../../components/ItemList';
import {Column, Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState, LoadingState} from '../../components/StateViews';
import {useAppNavigation} from '../../navigation/types';
import {buildPurchaseHistory, type PurchaseHistoryItem} from './purchaseHistory';

function PurchaseCard({item}: {item: PurchaseHistoryItem}) {
  const navigation = useAppNavigation();
  return (
    <Card variant="outlined" onPress={() => item.openScreen(navigation)}>
      <Row align="flex-start">
        <Column gap="none" grow>
          <AppText variant="bodyMedium">{item.event.title}</AppText>
          <AppText variant="detail">{item.description}</AppText>
        </Column>
        <AppText variant="bodyBold">{item.amountText}</AppText>
      </Row>
      <Row>
        <AppText variant="detail" color="textMuted" grow>
          {formatDate(item.date, item.event.timezone)}
        </AppText>
        <Chip {...item.chip} />
      </Row>
    </Card>
  );
}

export function OrderListScreen() {
  const orderQuery = useOrders();
  const receiptQuery = useReceipts();
  const receipts = receiptQuery.data?.items;
  return (
    <Screen title="Orders and receipts" layout="fill">
      <QueryView query={orderQuery}>
        {({items: orders}) =>
          orders.length === 0 && receipts?.length === 0 ? (
            <EmptyState
              icon={Receipt}
              title="No orders yet"
              message="When you register for an event or make a gift, its receipt appears here."
            />
          ) : (
            <ItemList
              data={buildPurchaseHistory(orders, receipts ?? [])}
              keyExtractor={item => item.id}
              renderItem={({item}) => <PurchaseCard item={item} />}
              ListHeaderComponent={
                !receipts && receiptQuery.error ? <ErrorBanner error={receiptQuery.error} /> : null
              }
              ListEmptyComponent={receiptQuery.isFetching ? LoadingState : null}
              onRefresh={() => Promise.all([orderQuery.refetch(), receiptQuery.refetch()])}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
