import Megaphone from 'lucide-react-native/icons/megaphone';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';

export function FeedScreen() {
  return (
    <Screen variant="tab" title="Feed">
      <EmptyState
        icon={Megaphone}
        title="No announcements yet"
        message="News from the organizers of your events will appear here."
      />
    </Screen>
  );
}
