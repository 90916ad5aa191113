import ListChecks from 'lucide-react-native/icons/list-checks';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CheckInLogEntry} from '../../../domain/api/checkIns';
import {checkInApi} from '../../api/checkIns';
import {ErrorBanner} from '../../components/Banner';
import {requestConfirmation} from '../../components/confirmation';
import {ItemList} from '../../components/ItemList';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {EmptyState} from '../../components/StateViews';
import {SCREEN_GUTTER} from '../../constants/theme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {loadDeviceId} from '../../sync/checkIn/checkInThunks';
import {generateId} from '../../utils/generateId';
import {formatScanTime} from './describeScan';
import {ScanLogRow} from './ScanLogRow';

const POLLING_INTERVAL_MS = 10_000;

const FILTERS = [
  {value: 'all', label: 'All'},
  {value: 'duplicates', label: 'Duplicates'},
  {value: 'conflicts', label: 'Problems'},
] as const;

const EMPTY_MESSAGES = {
  all: {title: 'No scans yet', message: 'Every scan from every door appears here once check-in starts.'},
  duplicates: {title: 'No duplicates', message: 'A ticket that is scanned more than once appears here.'},
  conflicts: {
    title: 'No problems',
    message: 'If an offline door admits a void or transferred ticket, it appears here.',
  },
};

export function ScanLogScreen({route}: ScreenProps<'ScanLog'>) {
  const {eventId, timezone} = route.params;
  const dispatch = useAppDispatch();
  const currentTimeMs = useCurrentTime();
  const [filter, setFilter] = useState<keyof typeof EMPTY_MESSAGES>('all');
  const query = checkInApi.useListCheckInLogInfiniteQuery(
    {params: {id: eventId}, query: {filter}},
    {pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true},
  );
  const [mergeCheckIns] = checkInApi.useMergeCheckInsMutation();
  const data = useMemo(() => query.currentData?.pages.flatMap(page => page.items), [query.currentData]);

  const undo = useAsyncAction(async ({id: checkInId, ticketId, holderName}: CheckInLogEntry) => {
    const isConfirmed = await requestConfirmation({
      title: `Undo the check-in of ${holderName}?`,
      message: 'If the ticket was scanned again later, that scan counts instead.',
      confirmLabel: 'Undo check-in',
      isDestructive: true,
    });
    if (isConfirmed) {
      const item = {
        id: generateId(),
        checkInId,
        ticketId,
        at: new Date(currentTimeMs).toISOString(),
        deviceId: await dispatch(loadDeviceId()),
      };
      await mergeCheckIns({body: {eventId, checkIns: [], undos: [item]}}).unwrap();
    }
  });

  return (
    <Screen title="Scan log" layout="fill">
      <View style={styles.filters}>
        <SegmentedControl options={FILTERS} value={filter} onChange={setFilter} />
      </View>
      <QueryView query={{...query, data}}>
        {entries => (
          <ItemList
            key={filter}
            data={entries}
            keyExtractor={entry => entry.id}
            renderItem={({item}) => (
              <ScanLogRow
                entry={item}
                formatInstant={instant => formatScanTime(instant, timezone, currentTimeMs)}
                onUndo={undo.run}
              />
            )}
            onRefresh={query.refetch}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            ListEmptyComponent={<EmptyState icon={ListChecks} {...EMPTY_MESSAGES[filter]} />}
            ListFooterComponent={<ErrorBanner error={query.error} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({filters: {paddingHorizontal: SCREEN_GUTTER}});
