import {postRoutes} from '../../../domain/api/posts';
import {buildSequencePage} from '../../db/pagination';
import {runInTransaction} from '../../db/transaction';
import {requireFound} from '../../http/errors';
import {handleRoute} from '../../http/handler';
import {createEntityOnce} from '../../http/idempotency';
import {findPost, listPosts, markPostsRead} from './queries';
import {createPost, deletePost, updatePost} from './service';

export const routes = [
  handleRoute(postRoutes.listPosts, async ({context, user, query}) =>
    buildSequencePage(await listPosts(context.db, user.id, query)),
  ),

  handleRoute(postRoutes.markPostsRead, ({context: {db, clock}, user, body}) =>
    markPostsRead(db, user.id, body.ids, clock.getCurrentTime()),
  ),

  handleRoute(postRoutes.createPost, async ({context, user, params, body, idempotencyKey}) => {
    const postId = await createEntityOnce(context, idempotencyKey, (transaction, id) =>
      createPost(transaction, {...body, id, eventId: params.id, authorId: user.id}),
    );
    return requireFound(await findPost(context.db, user.id, postId));
  }),

  handleRoute(postRoutes.updatePost, async ({context, user, params, body}) => {
    await runInTransaction(context, transaction => updatePost(transaction, params.id, body.body));
    return requireFound(await findPost(context.db, user.id, params.id));
  }),

  handleRoute(postRoutes.deletePost, ({context, params}) =>
    runInTransaction(context, transaction => deletePost(transaction, params.id)),
  ),
];
