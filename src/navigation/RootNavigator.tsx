import {DefaultTheme, NavigationContainer, useNavigationContainerRef} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState} from 'react';
import {StatusBar} from 'react-native';
import {colors} from '../constants/theme';
import {useAppSelector} from '../store/hooks';
import type {RootState} from '../store/store';
import {BackgroundSync} from '../sync/BackgroundSync';
import {signedInScreens} from './stacks';
import {onboardingScreens, signedOutScreens} from './stacks/auth';
import type {RootStackParams, ScreenDefinition} from './types';
import {useDeepLinks} from './useDeepLinks';

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME = {...DefaultTheme, colors: {...DefaultTheme.colors, background: colors.background}};

function selectScreens({auth}: RootState): readonly ScreenDefinition[] | null {
  if (!auth.isRestored) {
    return null;
  }
  if (!auth.authSession) {
    return signedOutScreens;
  }
  return auth.authSession.user.name ? signedInScreens : onboardingScreens;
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
  const screens = useAppSelector(selectScreens);
  const isSignedIn = useAppSelector(state => Boolean(state.auth.authSession?.user.name));
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(navigation, isReady ? screens : null);

  return (
    screens && (
      <NavigationContainer
        ref={navigation}
        theme={NAVIGATION_THEME}
        documentTitle={{enabled: false}}
        onReady={() => setIsReady(true)}>
        <StatusBar barStyle="dark-content" />
        {isSignedIn && <BackgroundSync />}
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
      </NavigationContainer>
    )
  );
}
