import Download from 'lucide-react-native/icons/download';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import {memo, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {EventDetail} from '../../../domain/api/events';
import {registrationRoutes, type RegistrationSummary} from '../../../domain/api/registrations';
import {useEvent} from '../../api/events';
import {Button} from '../../components/Button';
import {OptionRow} from '../../components/form/ChoiceFields';
import {Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SplitView, useIsSplitLayout} from '../../components/SplitView';
import {EmptyState} from '../../components/StateViews';
import {SCREEN_GUTTER} from '../../constants/theme';
import {useShareDownload} from '../../hooks/useShareDownload';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {ApprovalButtons} from './ApprovalButtons';
import {RegistrationDetailPane} from './RegistrationDetailScreen';
import {RegistrationFilters} from './RegistrationFilters';
import {RegistrationRows} from './RegistrationRows';
import {useApprovalSelection} from './useApprovalSelection';
import {useRegistrationList} from './useRegistrationList';

const SCREEN_TITLE = 'Registrations';

const RegistrationList = memo(({event}: {event: EventDetail}) => {
  const navigation = useAppNavigation();
  const list = useRegistrationList(event.id);
  const [activeOrderId, setActiveOrderId] = useState<string>();
  const {filter, query} = list;
  const hasNoRegistrations = query.data?.length === 0 && !Object.values(filter).some(Boolean);
  const isSplit = useIsSplitLayout() && !hasNoRegistrations;
  const selection = useApprovalSelection(query.data);
  const isSelectable = filter.status === 'pending_approval';
  const openRegistration = useCallback(
    (orderId: string) =>
      isSplit ? setActiveOrderId(orderId) : navigation.navigate('RegistrationDetail', {orderId}),
    [isSplit, navigation],
  );
  const exportAction = useShareDownload(
    registrationRoutes.exportRegistrations,
    {params: {id: event.id}, query: filter},
    `${event.title} registrations.csv`,
  );

  const footer =
    isSelectable && selection.selectedIds.length > 0 ? (
      <ApprovalButtons eventId={event.id} orderIds={selection.selectedIds} />
    ) : (
      <Row>
        <Button
          variant="secondary"
          icon={Download}
          label="Export CSV"
          disabled={!query.data?.length}
          isLoading={exportAction.isRunning}
          onPress={exportAction.run}
        />
        <Button
          grow
          icon={UserPlus}
          label="Add"
          disabled={event.status !== 'published'}
          onPress={() => navigation.navigate('AddRegistration', {eventId: event.id})}
        />
      </Row>
    );
  const renderList = (items: RegistrationSummary[]) => (
    <>
      {isSelectable && items.length > 0 && (
        <View style={styles.listHeader}>
          <OptionRow
            role="checkbox"
            label={list.hasNextPage ? `Select the first ${items.length}` : 'Select all'}
            isChecked={selection.isAllSelected}
            onPress={selection.toggleAllOrders}
          />
        </View>
      )}
      <RegistrationRows
        event={event}
        items={items}
        filter={filter}
        hasNextPage={list.hasNextPage}
        activeOrderId={activeOrderId}
        checkedIds={isSelectable ? selection.checkedIds : undefined}
        onOpen={openRegistration}
        onToggle={selection.toggleOrder}
        onLoadNextPage={list.loadNextPage}
        onRefresh={query.refetch}
      />
    </>
  );
  return (
    <Screen
      title={SCREEN_TITLE}
      subtitle={event.title}
      layout="fill"
      width={isSplit ? 'wide' : 'narrow'}
      footer={footer}>
      <SplitView
        isListOnly={!isSplit}
        list={
          <>
            <RegistrationFilters
              filter={filter}
              counts={list.counts}
              tiers={event.tiers}
              onChange={list.changeFilter}
            />
            <QueryView query={query}>{renderList}</QueryView>
          </>
        }
        detail={
          activeOrderId ? (
            <RegistrationDetailPane key={activeOrderId} orderId={activeOrderId} />
          ) : (
            Boolean(query.data?.length) && (
              <EmptyState
                icon={Users}
                title="Choose a registration"
                message="Its tickets, answers and payment appear here."
              />
            )
          )
        }
      />
    </Screen>
  );
});

export function RegistrationListScreen({route}: ScreenProps<'RegistrationList'>) {
  return (
    <QueryView query={useEvent(route.params.eventId)} screenTitle={SCREEN_TITLE}>
      {event => <RegistrationList key={event.id} event={event} />}
    </QueryView>
  );
}

const styles = StyleSheet.create({listHeader: {paddingHorizontal: SCREEN_GUTTER}});
