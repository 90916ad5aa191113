import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import Users from 'lucide-react-native/icons/users';
import {memo} from 'react';
import type {EventDetail} from '../../../domain/api/events';
import type {RegistrationFilter, RegistrationSummary} from '../../../domain/api/registrations';
import {Button} from '../../components/Button';
import {ItemList} from '../../components/ItemList';
import {EmptyState} from '../../components/StateViews';
import {useAppNavigation} from '../../navigation/types';
import {RegistrationRow} from './RegistrationRow';

interface RegistrationRowsProps {
  event: EventDetail;
  items: RegistrationSummary[];
  filter: RegistrationFilter;
  hasNextPage: boolean;
  activeOrderId: string | undefined;
  /** Undefined unless rows can be selected. */
  checkedIds: ReadonlySet<string> | undefined;
  onOpen(orderId: string): void;
  onToggle(orderId: string): void;
  onLoadNextPage(): unknown;
  onRefresh(): unknown;
}

function EmptyRegistrationList({event, filter}: Pick<RegistrationRowsProps, 'event' | 'filter'>) {
  const navigation = useAppNavigation();
  if (filter.status === 'pending_approval' && !filter.search && !filter.tierId) {
    return <EmptyState icon={CircleCheck} title="All caught up" message="No one is waiting for approval." />;
  }
  return Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon={Search}
      title="Nothing here"
      message="No registrations match. Try another search or filter."
    />
  ) : (
    <EmptyState
      icon={Users}
      title="No registrations yet"
      message="Share your event, and people appear here as they register."
      action={{
        label: 'Share event',
        variant: 'secondary',
        onPress: () => navigation.navigate('ShareEvent', {eventId: event.id}),
      }}
    />
  );
}

export const RegistrationRows = memo(
  ({
    event,
    items,
    filter,
    hasNextPage,
    activeOrderId,
    checkedIds,
    onLoadNextPage,
    onRefresh,
    ...rowProps
  }: RegistrationRowsProps) => (
    <ItemList
      data={items}
      keyExtractor={({id}) => id}
      renderItem={({item}) => (
        <RegistrationRow
          {...rowProps}
          registration={item}
          currency={event.currency}
          isActive={item.id === activeOrderId}
          isSelected={checkedIds?.has(item.id)}
        />
      )}
      contentContainerStyle={undefined}
      ItemSeparatorComponent={null}
      ListEmptyComponent={<EmptyRegistrationList event={event} filter={filter} />}
      ListFooterComponent={
        hasNextPage ? <Button variant="text" label="Show more" onPress={onLoadNextPage} /> : null
      }
      onEndReached={hasNextPage ? onLoadNextPage : undefined}
      onEndReachedThreshold={2}
      onRefresh={onRefresh}
    />
  ),
);
