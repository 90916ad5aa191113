import {surveyApi} from '../../api/surveys';
import {AppText} from '../../components/AppText';
import {ItemList} from '../../components/ItemList';
import {Column} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {ErrorState, LoadingState} from '../../components/StateViews';
import type {ScreenProps} from '../../navigation/types';
import {CommentQuote} from './CommentQuote';

export function SurveyCommentsScreen({route}: ScreenProps<'SurveyComments'>) {
  const {eventId, questionId, questionLabel} = route.params;
  const query = surveyApi.useListSurveyCommentsInfiniteQuery({params: {id: eventId, questionId}});
  const nextPageStatus = query.isError ? (
    <ErrorState error={query.error} onRetry={query.fetchNextPage} />
  ) : (
    <LoadingState />
  );
  return (
    <Screen title="Comments" layout="fill">
      <QueryView query={query}>
        {({pages}) => (
          <ItemList
            data={pages.flatMap(page => page.items)}
            keyExtractor={comment => comment.id}
            renderItem={({item}) => <CommentQuote text={item.text} />}
            onRefresh={query.refetch}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            ListHeaderComponent={
              <Column gap="xxs">
                <AppText role="heading" variant="title">
                  {questionLabel}
                </AppText>
                <AppText variant="detail" color="textMuted">
                  Anonymous, and in no particular order.
                </AppText>
              </Column>
            }
            ListFooterComponent={query.hasNextPage ? nextPageStatus : null}
          />
        )}
      </QueryView>
    </Screen>
  );
}
