import {createBottomTabNavigator, type BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import Compass from 'lucide-react-native/icons/compass';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Ticket from 'lucide-react-native/icons/ticket';
import User from 'lucide-react-native/icons/user';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useManagementOverview} from '../api/management';
import {usePosts} from '../api/posts';
import {AppText} from '../components/AppText';
import {CountBadge} from '../components/CountBadge';
import {Icon, type IconComponent} from '../components/Icon';
import {colors} from '../constants/theme';
import {DiscoverScreen} from '../screens/Discover/DiscoverScreen';
import {FeedScreen} from '../screens/Feed/FeedScreen';
import {ManageScreen} from '../screens/Manage/ManageScreen';
import {ProfileScreen} from '../screens/Profile/ProfileScreen';
import {MyTicketsScreen} from '../screens/Tickets/MyTicketsScreen';
import type {HomeTabParams} from './types';

const Tabs = createBottomTabNavigator<HomeTabParams>();

const ROLE_POLLING_INTERVAL_MS = 120_000;
const TAB_BAR_HEIGHT = 60;
/** Lets "My Tickets" use the item's padding when five tabs share 320 points. */
const TAB_LABEL_STYLE = {marginHorizontal: -5, maxWidth: 120};

function buildTabOptions(title: string, icon: IconComponent, unreadCount = 0): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: unreadCount > 0 ? `${title}, ${unreadCount} unread` : title,
    tabBarIcon: ({focused}) => (
      <CountBadge count={unreadCount} overhang={12}>
        <Icon icon={icon} size={24} color={focused ? 'textAccent' : 'textMuted'} />
      </CountBadge>
    ),
    tabBarLabel: ({focused}) => (
      <AppText
        variant={focused ? 'captionBold' : 'caption'}
        color={focused ? 'textAccent' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={TAB_LABEL_STYLE}>
        {title}
      </AppText>
    ),
  };
}

export function HomeTabs() {
  const insets = useSafeAreaInsets();
  const unreadPostCount = usePosts().data?.filter(post => post.isUnread).length;
  const hasRole = Boolean(useManagementOverview(ROLE_POLLING_INTERVAL_MS).data?.organizations.length);
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, borderTopColor: colors.border},
      }}>
      <Tabs.Screen
        name="MyTickets"
        component={MyTicketsScreen}
        options={buildTabOptions('My Tickets', Ticket)}
      />
      <Tabs.Screen
        name="Discover"
        component={DiscoverScreen}
        options={buildTabOptions('Discover', Compass)}
      />
      <Tabs.Screen
        name="Feed"
        component={FeedScreen}
        options={buildTabOptions('Feed', Megaphone, unreadPostCount)}
      />
      {hasRole && (
        <Tabs.Screen
          name="Manage"
          component={ManageScreen}
          options={buildTabOptions('Manage', LayoutDashboard)}
        />
      )}
      <Tabs.Screen name="Profile" component={ProfileScreen} options={buildTabOptions('Profile', User)} />
    </Tabs.Navigator>
  );
}
