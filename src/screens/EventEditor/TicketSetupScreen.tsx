import Plus from 'lucide-react-native/icons/plus';
import type {EventDetail} from '../../../domain/api/events';
import type {PromoCode} from '../../../domain/api/promoCodes';
import type {TicketTier} from '../../../domain/api/tiers';
import {formatPrice} from '../../../domain/money';
import {formatDiscount} from '../../../domain/priceLines';
import {formatNumber, joinDetails} from '../../../domain/text';
import {eventEditorApi} from '../../api/eventEditor';
import {useEvent} from '../../api/events';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, Section} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Divider} from '../../components/Layout';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {getTierChip} from '../../components/statusChips';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {PayoutNotice} from '../Manage/PayoutNotice';
import {ReorderableList} from './ReorderableList';
import {useReordering} from './useReordering';

function TierSection({event}: {event: EventDetail}) {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const [reorderTiers] = eventEditorApi.useReorderTiersMutation();
  const {listProps, toggleButton} = useReordering(event.tiers, ids =>
    reorderTiers({params: {id: event.id}, body: {ids}}).unwrap(),
  );
  const openEditor = (tierId?: string) => navigation.navigate('TierEditor', {eventId: event.id, tierId});
  const getRowProps = (tier: TicketTier) => {
    const chip = getTierChip(event, tier, currentTimeMs);
    return {
      title: tier.name,
      subtitle: joinDetails(
        formatPrice(tier.priceCents, event.currency),
        `${formatUsage(tier.sold, tier.capacity)} taken`,
      ),
      trailing: chip && <Chip {...chip} />,
      onPress: () => openEditor(tier.id),
    };
  };
  return (
    <Section title="Tickets" trailing={toggleButton}>
      {event.tiers.length === 0 && (
        <AppText color="textMuted">Add at least one ticket, free or paid, so people can register.</AppText>
      )}
      <ReorderableList {...listProps} getRowProps={getRowProps} />
      <Button
        variant={event.tiers.length === 0 ? 'primary' : 'secondary'}
        icon={Plus}
        label="Add a ticket"
        onPress={openEditor}
      />
    </Section>
  );
}

function formatUsage(count: number, limit: number | null): string {
  return (limit === null ? [count] : [count, limit]).map(formatNumber).join(' of ');
}

function PromoCodeSection({event}: {event: EventDetail}) {
  const navigation = useAppNavigation();
  const currentTimeMs = useCurrentTime();
  const query = eventEditorApi.useListPromoCodesQuery({params: {id: event.id}});
  const openEditor = (promoId?: string) =>
    navigation.navigate('PromoCodeEditor', {eventId: event.id, promoId});
  const renderPromoCode = (promo: PromoCode) => {
    const hasExpired = promo.expiresAt !== null && Date.parse(promo.expiresAt) <= currentTimeMs;
    return (
      <Card key={promo.id} variant="outlined">
        <ListRow
          title={promo.code}
          subtitle={joinDetails(
            formatDiscount(promo, event.currency),
            `${formatUsage(promo.used, promo.maxUses)} used`,
          )}
          trailing={
            (hasExpired || promo.used === promo.maxUses) && (
              <Chip label={hasExpired ? 'Expired' : 'Used up'} />
            )
          }
          onPress={() => openEditor(promo.id)}
        />
      </Card>
    );
  };
  return (
    <Section title="Promo codes">
      <QueryView query={query}>
        {({items}) =>
          items.length > 0 ? (
            items.map(renderPromoCode)
          ) : (
            <AppText color="textMuted">Offer a discount to members, volunteers or early birds.</AppText>
          )
        }
      </QueryView>
      <Button variant="secondary" icon={Plus} label="Add a promo code" onPress={openEditor} />
    </Section>
  );
}

export function TicketSetupScreen({route}: ScreenProps<'TicketSetup'>) {
  const query = useEvent(route.params.eventId);
  return (
    <Screen title="Tickets and codes" subtitle={query.data?.title} onRefresh={query.refetch}>
      <QueryView query={query}>
        {event => (
          <>
            <PayoutNotice event={event} />
            <TierSection event={event} />
            <Divider />
            <PromoCodeSection event={event} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
