import {leadRoutes} from '../../../domain/api/leads';
import type {Sponsor} from '../../../domain/api/sponsors';
import {shareDownload} from '../../api/fileTransfers';
import {useAsyncAction, type AsyncAction} from '../../hooks/useAsyncAction';
import {useAppDispatch} from '../../store/hooks';

export function useLeadExport({id, name}: Sponsor): AsyncAction {
  const dispatch = useAppDispatch();
  return useAsyncAction(() =>
    dispatch(shareDownload(leadRoutes.exportLeads, {params: {id}}, `${name} leads.csv`)),
  );
}
