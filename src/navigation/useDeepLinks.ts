import {CommonActions, getStateFromPath, type NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {parseLinkPath} from '../../domain/appLinks';
import {useServices} from '../services/context';
import {useAppDispatch} from '../store/hooks';
import {restorePendingLinkPath, storePendingLinkPath} from '../store/pendingLinkThunks';
import {openLinkPath, subscribeToLinkPaths} from './linkRequests';
import {signedInScreens} from './stacks';
import {onboardingScreens, signedOutScreens} from './stacks/auth';
import {kioskScreens} from './stacks/checkIn';
import type {RootStackParams, ScreenDefinition} from './types';

interface LinkTarget {
  name: string;
  params?: object;
  linkPath: string;
}

/** The query string is dropped, so that a link can set only the parameters that its pattern names. */
function resolveLinkPath(linkPath: string): LinkTarget[] {
  const linkedScreens = [...signedOutScreens, ...signedInScreens].filter(screen => screen.linkPath);
  const screens = Object.fromEntries(linkedScreens.map(screen => [screen.name, screen.linkPath]));
  const routes = getStateFromPath(/^[\w/-]*/.exec(linkPath)?.[0] ?? '', {screens})?.routes ?? [];
  return routes.filter(route => route.name in screens).map(route => ({...route, linkPath}));
}

function includesTarget(screens: readonly ScreenDefinition[], target: LinkTarget): boolean {
  return screens.some(({name}) => name === target.name);
}

/**
 * Opens incoming links. A link to a screen that is not in `mountedScreens` waits for it, as across sign-in.
 * A kiosk discards every link. Returns the screen name of the most recent pending link.
 */
export function useDeepLinks(
  navigation: NavigationContainerRef<RootStackParams>,
  mountedScreens: readonly ScreenDefinition[] | null,
): string | undefined {
  const dispatch = useAppDispatch();
  const {links} = useServices();
  const [pendingTargets, setPendingTargets] = useState<LinkTarget[]>([]);

  useEffect(
    () =>
      subscribeToLinkPaths(linkPath =>
        setPendingTargets(targets => [...targets, ...resolveLinkPath(linkPath)]),
      ),
    [],
  );
  useEffect(() => links.subscribeToUrls(url => openLinkPath(parseLinkPath(url))), [links]);

  useEffect(() => {
    if (!mountedScreens) {
      return;
    }
    const target = pendingTargets.filter(candidate => includesTarget(mountedScreens, candidate)).at(-1);
    const waitingTargets = pendingTargets.filter(
      candidate =>
        mountedScreens !== kioskScreens &&
        !includesTarget(mountedScreens, candidate) &&
        includesTarget(signedInScreens, candidate),
    );
    if (target) {
      navigation.dispatch(CommonActions.navigate(target.name, target.params, {pop: true}));
    }
    if (waitingTargets.length < pendingTargets.length) {
      setPendingTargets(waitingTargets);
    }
  }, [navigation, mountedScreens, pendingTargets]);

  const isSigningIn =
    mountedScreens && (mountedScreens === signedOutScreens || mountedScreens === onboardingScreens);
  const signedInTarget = pendingTargets.filter(target => includesTarget(signedInScreens, target)).at(-1);
  useEffect(() => {
    if (isSigningIn !== null) {
      dispatch(restorePendingLinkPath(isSigningIn)).then(
        linkPath => linkPath && setPendingTargets(targets => [...resolveLinkPath(linkPath), ...targets]),
        console.warn,
      );
    }
  }, [dispatch, isSigningIn]);
  useEffect(() => {
    if (isSigningIn && signedInTarget) {
      dispatch(storePendingLinkPath(signedInTarget.linkPath)).catch(console.warn);
    }
  }, [dispatch, isSigningIn, signedInTarget]);

  return signedInTarget?.name;
}
