import {DefaultTheme, NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {orderRoutes} from '../../domain/api/orders';
import {ticketRoutes} from '../../domain/api/tickets';
import {STORED_RESPONSE_RECORD} from '../api/baseApi';
import {colors} from '../constants/theme';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {restoreKioskState} from '../store/kioskThunks';
import {loadLocalRecord} from '../store/localRecordsSlice';
import type {RootState} from '../store/store';
import {BackgroundSync} from '../sync/BackgroundSync';
import {PendingScreenNameContext} from './pendingScreenNameContext';
import {signedInScreens} from './stacks';
import {onboardingScreens, signedOutScreens} from './stacks/auth';
import {kioskScreens} from './stacks/checkIn';
import type {RootStackParams, ScreenDefinition} from './types';
import {useDeepLinks} from './useDeepLinks';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colors.background}};

function selectScreens({auth, kiosk}: RootState): readonly ScreenDefinition[] {
  if (!auth.authSession) {
    return signedOutScreens;
  }
  if (kiosk.activeEvent) {
    return kioskScreens;
  }
  return auth.authSession.user.name ? signedInScreens : onboardingScreens;
}

/** Null until stored state is read, so that the first frame has the tickets, or the kiosk and no other screen. */
function useScreens(): readonly ScreenDefinition[] | null {
  const dispatch = useAppDispatch();
  const isAuthRestored = useAppSelector(state => state.auth.isRestored);
  const screens = useAppSelector(selectScreens);
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    if (isAuthRestored) {
      const storedRoutes = [ticketRoutes.listTickets, orderRoutes.listOrders];
      Promise.all([
        dispatch(restoreKioskState()).catch(console.warn),
        ...storedRoutes.map(({path}) => dispatch(loadLocalRecord(STORED_RESPONSE_RECORD, path))),
      ]).finally(() => setIsRestored(true));
    }
  }, [dispatch, isAuthRestored]);
  return isRestored ? screens : null;
}

/** A screen is identified by its ID parameters, so that opening it for another entity mounts it afresh. */
function getScreenId({params}: {params?: object}): string {
  return JSON.stringify(
    Object.entries(params ?? {})
      .filter(([name]) => /^id|Id$|Token$/.test(name))
      .sort(),
  );
}

export function RootNavigator() {
  const navigation = useNavigationContainerRef<RootStackParams>();
  const screens = useScreens();
  const isSignedIn = useAppSelector(state => Boolean(state.auth.authSession?.user.name));
  const [isReady, setIsReady] = useState(false);
  const pendingScreenName = useDeepLinks(navigation, isReady ? screens : null);

  return (
    screens && (
      <NavigationContainer
        ref={navigation}
        theme={NAVIGATION_THEME}
        documentTitle={{enabled: false}}
        onReady={() => setIsReady(true)}>
        <StatusBar barStyle="dark-content" />
        {isSignedIn && <BackgroundSync />}
        <PendingScreenNameContext value={pendingScreenName}>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            {screens.map(({name, component, options}) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={options}
                getId={getScreenId}
              />
            ))}
          </Stack.Navigator>
        </PendingScreenNameContext>
      </NavigationContainer>
    )
  );
}
