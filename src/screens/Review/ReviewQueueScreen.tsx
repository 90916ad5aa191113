import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import {useState} from 'react';
import type {ReviewQueueItem} from '../../../domain/api/reviews';
import {findNextQueueItem, needsReview} from '../../../domain/callForPapers';
import {cfpApi} from '../../api/callForPapers';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {DetailPane} from '../../components/DetailPane';
import {Icon} from '../../components/Icon';
import {ItemList} from '../../components/ItemList';
import {Row} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SplitView, useIsSplitLayout} from '../../components/SplitView';
import {EmptyState} from '../../components/StateViews';
import {useAppNavigation, type ScreenProps} from '../../navigation/types';
import {getReviewChip} from './getReviewChip';
import {QueueProgress} from './QueueProgress';
import {ReviewView} from './ReviewForm';

function ReviewQueue({
  eventId,
  queue,
  onRefresh,
}: {
  eventId: string;
  queue: ReviewQueueItem[];
  onRefresh(): unknown;
}) {
  const navigation = useAppNavigation();
  const isSplit = useIsSplitLayout();
  const firstPendingItem = queue.find(needsReview);
  const [openId, setOpenId] = useState(firstPendingItem?.id);
  const nextItem = openId ? findNextQueueItem(queue, openId) : undefined;
  const openReview = (abstractId: string) =>
    isSplit ? setOpenId(abstractId) : navigation.navigate('Review', {eventId, abstractId});

  const list = (
    <ItemList
      data={queue}
      keyExtractor={({id}) => id}
      onRefresh={onRefresh}
      ListHeaderComponent={queue.length > 0 ? <QueueProgress queue={queue} /> : null}
      ListEmptyComponent={
        <EmptyState
          icon={ClipboardCheck}
          title="Nothing to review"
          message="Abstracts appear here when they are assigned to you, and leave once the authors have their decision."
        />
      }
      renderItem={({item}) => (
        <Card
          variant={isSplit && item.id === openId ? 'accent' : 'outlined'}
          onPress={() => openReview(item.id)}>
          <AppText variant="bodyBold">{item.title}</AppText>
          <Row justify="space-between">
            <Chip {...getReviewChip(item.review)} />
            <Icon icon={ChevronRight} color="textMuted" />
          </Row>
        </Card>
      )}
    />
  );
  const detail = openId ? (
    <ReviewView
      key={openId}
      abstractId={openId}
      hasNext={nextItem !== undefined}
      onSaved={() => setOpenId(nextItem?.id)}
      renderLayout={(content, footer) => <DetailPane footer={footer}>{content}</DetailPane>}
    />
  ) : (
    <EmptyState icon={FileText} title="Choose an abstract" message="Read it and score it here." />
  );

  return (
    <Screen
      title="Review abstracts"
      layout="fill"
      width="wide"
      footer={
        !isSplit &&
        firstPendingItem && (
          <Button
            label={queue.every(needsReview) ? 'Start reviewing' : 'Continue reviewing'}
            onPress={() => openReview(firstPendingItem.id)}
          />
        )
      }>
      {queue.length > 0 ? <SplitView list={list} detail={detail} /> : list}
    </Screen>
  );
}

export function ReviewQueueScreen({route}: ScreenProps<'ReviewQueue'>) {
  const query = cfpApi.useGetReviewQueueQuery({params: {id: route.params.eventId}});
  return (
    <QueryView query={query} screenTitle="Review abstracts">
      {({items}) => <ReviewQueue {...route.params} queue={items} onRefresh={query.refetch} />}
    </QueryView>
  );
}
