import {useEffect, useState} from 'react';
import type {Ticket} from '../../../../domain/api/tickets';
import {buildPassSerialNumber, walletRoutes} from '../../../../domain/api/wallet';
import {NETWORK_ERROR} from '../../../api/apiError';
import {downloadFile} from '../../../api/fileTransfers';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useStableIds} from '../../../hooks/useStableIds';
import {useServices} from '../../../services/context';
import {useAppDispatch, useIsForeground, useIsOffline} from '../../../store/hooks';
import {addPassesInOrder, type AddPassesOutcome} from './addPasses';

/** Queries the wallet again after each action and each return to the app, since the user can remove a pass there. */
function useInstalledSerialNumbers(
  passTypeIdentifier: string,
  tickets: readonly Ticket[],
  isBusy: boolean,
): string[] {
  const {wallet} = useServices();
  const isForeground = useIsForeground();
  const [installedSerialNumbers, setInstalledSerialNumbers] = useState<string[]>([]);
  const serialNumbers = useStableIds(tickets.map(buildPassSerialNumber));
  useEffect(() => {
    if (isForeground && !isBusy) {
      Promise.all(serialNumbers.map(serialNumber => wallet.hasPass({passTypeIdentifier, serialNumber})))
        .then(results => setInstalledSerialNumbers(serialNumbers.filter((_, index) => results[index])))
        .catch(console.warn);
    }
  }, [wallet, passTypeIdentifier, serialNumbers, isForeground, isBusy]);
  return installedSerialNumbers;
}

export function useWalletPasses(passTypeIdentifier: string, tickets: readonly Ticket[]) {
  const {wallet} = useServices();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [progressLabel, setProgressLabel] = useState('');
  const [outcome, setOutcome] = useState<(AddPassesOutcome & {ticketId: string}) | null>(null);

  const addition = useAsyncAction(async (shownTicket: Ticket, ticketsToAdd: readonly Ticket[]) => {
    setOutcome(null);
    const result = await addPassesInOrder(ticketsToAdd, async ({id, code}, index) => {
      setProgressLabel(
        ticketsToAdd.length > 1 ? `Adding ${index + 1} of ${ticketsToAdd.length}…` : 'Adding…',
      );
      if (isOffline) {
        throw NETWORK_ERROR;
      }
      return wallet.addPass(
        await dispatch(downloadFile(walletRoutes.getTicketPass, {params: {id}}, `ticket-${code}.pkpass`)),
      );
    });
    setOutcome({...result, ticketId: shownTicket.id});
  });
  const presentation = useAsyncAction((ticket: Ticket) =>
    wallet.showPass({passTypeIdentifier, serialNumber: buildPassSerialNumber(ticket)}),
  );
  const installedSerialNumbers = useInstalledSerialNumbers(
    passTypeIdentifier,
    tickets,
    addition.isRunning || presentation.isRunning,
  );

  return {
    missingTickets: tickets.filter(ticket => !installedSerialNumbers.includes(buildPassSerialNumber(ticket))),
    progressLabel: addition.isRunning ? progressLabel : null,
    outcome,
    addPasses: addition.run,
    showPass: presentation.run,
  };
}
