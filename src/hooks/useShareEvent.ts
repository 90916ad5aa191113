import type {EventSummary} from '../../domain/api/events';
import {buildEventUrl} from '../../domain/codes';
import {formatEventDays} from '../../domain/time';
import {useServices} from '../services/context';
import {useAsyncAction} from './useAsyncAction';

export function useShareEvent(event: EventSummary): () => void {
  const {links, serverUrl} = useServices();
  return useAsyncAction(() =>
    links.shareText(`${event.title}, ${formatEventDays(event)}\n${buildEventUrl(serverUrl, event.code)}`),
  ).run;
}
