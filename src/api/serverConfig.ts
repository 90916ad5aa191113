import {systemRoutes} from '../../domain/api/system';
import {accountApi} from './accounts';
import {useStoredResponse} from './useStoredResponse';

/** The optional services of the server, as last reported; also known offline. */
export function useServerConfig() {
  return useStoredResponse(systemRoutes.getConfig, {}, accountApi.useGetConfigQuery()).data;
}
