import {createEventResourceQuery} from '../../http/authorization';
import type {ServerModule} from '../../module';
import {routes} from './routes';

export const postsModule: ServerModule = {routes, resources: {post: createEventResourceQuery('posts')}};
