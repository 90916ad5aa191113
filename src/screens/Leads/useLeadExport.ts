import {leadRoutes} from '../../../domain/api/leads';
import type {Sponsor} from '../../../domain/api/sponsors';
import type {AsyncAction} from '../../hooks/useAsyncAction';
import {useShareDownload} from '../../hooks/useShareDownload';

export function useLeadExport({id, name}: Sponsor): AsyncAction {
  return useShareDownload(leadRoutes.exportLeads, {params: {id}}, `${name} leads.csv`);
}
