import {Screen} from '../../components/Screen';
import {PostList} from './PostList';

export function FeedScreen() {
  return (
    <Screen variant="tab" title="Feed" layout="fill">
      <PostList emptyMessage="News from the organizers of your events will appear here." />
    </Screen>
  );
}
