import {useRef, useState} from 'react';
import type {TicketReference} from '../../../domain/api/leads';
import {parseTicketReference} from '../../../domain/leads';
import {baseApi} from '../../api/baseApi';
import {SCAN_TONES} from '../../components/scanner/scanTones';
import {useServices} from '../../services/context';
import {useAppDispatch} from '../../store/hooks';
import {
  discardCaptures,
  enqueueCapture,
  uploadCapture,
  type CaptureOutcome,
  type QueuedCapture,
} from '../../sync/leadQueue';
import {describeCaptureOutcome} from './describeCaptureOutcome';

interface LeadScan {
  ticket: TicketReference | null;
  outcome: CaptureOutcome;
}

const UNREADABLE_OUTCOME: CaptureOutcome = {kind: 'rejected', message: 'This isn’t a ticket, pass or badge.'};
const STORAGE_FAILURE_OUTCOME: CaptureOutcome = {
  kind: 'rejected',
  message: 'This phone couldn’t save the scan. Free up some space and scan again.',
};

export function useLeadScanner(sponsorId: string) {
  const dispatch = useAppDispatch();
  const {camera} = useServices();
  const [latestScan, setLatestScan] = useState<LeadScan | null>(null);
  const displayedTicketRef = useRef<TicketReference | null>(null);
  const playFeedback = (outcome: CaptureOutcome) =>
    camera.playVibration(SCAN_TONES[describeCaptureOutcome(outcome).tone].vibrationPattern);

  const submitCapture = async (capture: QueuedCapture) => {
    const outcome = await dispatch(uploadCapture(capture));
    if (outcome.kind === 'captured') {
      dispatch(baseApi.util.invalidateTags(['Sponsor']));
    }
    // A slow response must not replace the result of a later scan; its rejection stays in the lead list.
    if (displayedTicketRef.current !== capture.ticket) {
      return;
    }
    if (outcome.kind === 'rejected') {
      setLatestScan({ticket: capture.ticket, outcome});
      playFeedback(outcome);
      if (!capture.note) {
        await dispatch(discardCaptures([capture.id]));
      }
    } else if (!capture.note) {
      setLatestScan({ticket: capture.ticket, outcome});
    }
  };

  return {
    latestScan,
    async scanCode(text: string) {
      const ticket = parseTicketReference(text);
      const capture = ticket && (await dispatch(enqueueCapture(sponsorId, ticket)).catch(() => null));
      const failure = ticket ? STORAGE_FAILURE_OUTCOME : UNREADABLE_OUTCOME;
      const outcome: CaptureOutcome = capture ? {kind: 'queued'} : failure;
      displayedTicketRef.current = ticket;
      setLatestScan({ticket, outcome});
      playFeedback(outcome);
      if (capture) {
        submitCapture(capture).catch(console.warn);
      }
    },
    async addNote(ticket: TicketReference, note: string) {
      submitCapture(await dispatch(enqueueCapture(sponsorId, ticket, note))).catch(console.warn);
    },
  };
}
