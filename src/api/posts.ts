import {postRoutes, type Post} from '../../domain/api/posts';
import {baseApi, defineMutation} from './baseApi';
import {defineCursorQuery, useCursorList} from './cursorLists';

export const postApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listPosts: defineCursorQuery(build, postRoutes.listPosts, {tags: ['Post'], isStored: true}),
    markPostsRead: defineMutation(build, postRoutes.markPostsRead, ['Post', 'Notification']),
    createPost: defineMutation(build, postRoutes.createPost, ['Post', 'Broadcast']),
    updatePost: defineMutation(build, postRoutes.updatePost, ['Post']),
    deletePost: defineMutation(build, postRoutes.deletePost, ['Post']),
  }),
});

/** Without `eventId`, the posts of all the user's events. */
export function usePosts(eventId?: string) {
  const request = {query: {eventId}};
  return useCursorList<Post>(postRoutes.listPosts, request, postApi.useListPostsInfiniteQuery(request));
}
