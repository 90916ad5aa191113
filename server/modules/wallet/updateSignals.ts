import type {AppContext} from '../../context';
import {defineJob} from '../../jobs/job';
import {claimDueSignals, completeSignals, deleteDevice} from './registrationQueries';

export const sendUpdateSignalJob = defineJob('send_pass_update_signal');

/** Makes one attempt for all of the device's changed passes. After a failure they fall due again. */
export async function sendUpdateSignal(
  {db, clock, logger, wallet}: AppContext,
  deviceIdentifier: string,
): Promise<void> {
  const signals = await claimDueSignals(db, deviceIdentifier, clock.getCurrentTime());
  const pushToken = signals[0]?.pushToken;
  if (!wallet || !pushToken) {
    return;
  }
  const result = await wallet.notifier
    .notifyDevice(pushToken)
    .catch(err => logger.warn({err}, 'pass update signal failed'));
  if (result === 'accepted') {
    await completeSignals(db, deviceIdentifier, signals);
  } else if (result === 'unregistered') {
    await deleteDevice(db, deviceIdentifier, pushToken);
  }
}
