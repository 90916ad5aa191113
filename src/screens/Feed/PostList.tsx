import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import type {Post} from '../../../domain/api/posts';
import {postApi, usePosts} from '../../api/posts';
import {requestConfirmation} from '../../components/confirmation';
import {ItemList} from '../../components/ItemList';
import {QueryView} from '../../components/QueryView';
import {MenuSheet} from '../../components/Sheet';
import {EmptyState} from '../../components/StateViews';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useUnreadMarks} from '../../hooks/useUnreadMarks';
import {useAppNavigation} from '../../navigation/types';
import {PushPermissionBanner} from '../Notifications/PushPermissionBanner';
import {PostCard} from './PostCard';

export function PostList({eventId, emptyMessage}: {eventId?: string; emptyMessage: string}) {
  const navigation = useAppNavigation();
  const query = usePosts(eventId);
  const currentTimeMs = useCurrentTime();
  const [markRead] = postApi.useMarkPostsReadMutation();
  const [deletePost] = postApi.useDeletePostMutation();
  const [menuPost, setMenuPost] = useState<Post | null>(null);
  // The combined feed is always stored, so an event's feed opens offline before it was ever visited.
  const combinedPosts = usePosts().data?.filter(post => post.eventId === eventId);
  const posts = query.data ?? (combinedPosts?.length ? combinedPosts : undefined);
  const newIds = useUnreadMarks(posts?.flatMap(({id, isUnread}) => (isUnread ? id : [])) ?? [], markRead);

  const deletion = useAsyncAction(async ({id}: Post) => {
    const message = 'It leaves the feed for everyone. Emails and texts that were sent can’t be taken back.';
    if (
      await requestConfirmation({
        title: 'Delete this post?',
        message,
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    ) {
      await deletePost({params: {id}}).unwrap();
      showToast('Post deleted');
    }
  });

  return (
    <>
      <PushPermissionBanner />
      <QueryView query={{...query, data: posts}}>
        {items => (
          <ItemList
            data={items}
            keyExtractor={({id}) => id}
            renderItem={({item}) => (
              <PostCard
                post={item}
                title={eventId ? item.event.organizationName : item.event.title}
                isNew={newIds.has(item.id)}
                currentTimeMs={currentTimeMs}
                onOpenMenu={setMenuPost}
              />
            )}
            ListEmptyComponent={
              <EmptyState icon={Megaphone} title="No announcements yet" message={emptyMessage} />
            }
            onEndReached={query.loadNextPage}
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
      {menuPost && (
        <MenuSheet
          title="Post"
          onClose={() => setMenuPost(null)}
          items={[
            {
              icon: Pencil,
              title: 'Edit post',
              onPress: () => navigation.navigate('PostEditor', {eventId: menuPost.eventId, post: menuPost}),
            },
            {icon: Trash, title: 'Delete post', tone: 'danger', onPress: () => deletion.run(menuPost)},
          ]}
        />
      )}
    </>
  );
}
