import {CommonActions, getStateFromPath, type NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {parseLinkPath} from '../../domain/appLinks';
import {useServices} from '../services/context';
import {openLinkPath, subscribeToLinkPaths} from './linkRequests';
import {signedInScreens} from './stacks';
import {signedOutScreens} from './stacks/auth';
import {kioskScreens} from './stacks/checkIn';
import type {RootStackParams, ScreenDefinition} from './types';

interface LinkTarget {
  name: string;
  params?: object;
}

/** The query string is dropped, so that a link can set only the parameters that its pattern names. */
function resolveLinkPath(linkPath: string): LinkTarget[] {
  const linkedScreens = [...signedOutScreens, ...signedInScreens].filter(screen => screen.linkPath);
  const screens = Object.fromEntries(linkedScreens.map(screen => [screen.name, screen.linkPath]));
  const routes: readonly LinkTarget[] =
    getStateFromPath(/^[\w/-]*/.exec(linkPath)?.[0] ?? '', {screens})?.routes ?? [];
  return routes.filter(route => route.name in screens);
}

/**
 * Opens incoming links. A link to a screen that is not in `mountedScreens` waits for it, as across sign-in.
 * A kiosk discards every link. Returns the screen name of the most recent pending link.
 */
export function useDeepLinks(
  navigation: NavigationContainerRef<RootStackParams>,
  mountedScreens: readonly ScreenDefinition[] | null,
): string | undefined {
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
    const isAmong = (screens: readonly ScreenDefinition[], candidate: LinkTarget) =>
      screens.some(({name}) => name === candidate.name);
    const target = pendingTargets.filter(candidate => isAmong(mountedScreens, candidate)).at(-1);
    const waitingTargets = pendingTargets.filter(
      candidate =>
        mountedScreens !== kioskScreens &&
        !isAmong(mountedScreens, candidate) &&
        isAmong(signedInScreens, candidate),
    );
    if (target) {
      navigation.dispatch(CommonActions.navigate(target.name, target.params, {pop: true}));
    }
    if (waitingTargets.length < pendingTargets.length) {
      setPendingTargets(waitingTargets);
    }
  }, [navigation, mountedScreens, pendingTargets]);

  return pendingTargets.at(-1)?.name;
}
