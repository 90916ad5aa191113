import {useEffect} from 'react';
import {openLinkPath} from '../navigation/linkRequests';
import {useServices} from '../services/context';

export function useNotificationSync(): void {
  const {push} = useServices();
  useEffect(() => push.onPress(({linkPath}) => openLinkPath(linkPath)), [push]);
}
