import Receipt from 'lucide-react-native/icons/receipt';
import type {Order} from '../../../domain/api/orders';
import {formatPrice} from '../../../domain/money';
import {joinDetails} from '../../../domain/text';
import {formatDate} from '../../../domain/time';
import {useOrders} from '../../api/orders';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ItemList} from '../../components/ItemList';
import {Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import {getOrderChip} from '../../components/statusChips';
import {useAppNavigation} from '../../navigation/types';

function OrderListItem({order}: {order: Order}) {
  const navigation = useAppNavigation();
  return (
    <Card variant="outlined" onPress={() => navigation.navigate('Order', {orderId: order.id})}>
      <Row align="flex-start">
        <AppText variant="bodyMedium" grow>
          {order.event.title}
        </AppText>
        <AppText variant="bodyBold">{formatPrice(order.totalCents, order.currency)}</AppText>
      </Row>
      <Row>
        <AppText variant="detail" color="textMuted" grow>
          {joinDetails(`${order.qty} × ${order.tierName}`, formatDate(order.createdAt, order.event.timezone))}
        </AppText>
        <Chip {...getOrderChip(order)} />
      </Row>
    </Card>
  );
}

export function OrderListScreen() {
  const query = useOrders();
  return (
    <Screen title="Orders and receipts" layout="fill">
      <QueryView query={query}>
        {({items}) =>
          items.length === 0 ? (
            <EmptyState
              icon={Receipt}
              title="No orders yet"
              message="When you register for an event, the order and its receipt appear here."
            />
          ) : (
            <ItemList
              data={items}
              keyExtractor={order => order.id}
              renderItem={({item}) => <OrderListItem order={item} />}
              onRefresh={query.refetch}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
