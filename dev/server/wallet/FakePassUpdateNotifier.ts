import type {PassUpdateNotifier} from '../../../server/adapters/wallet/passUpdateNotifier';

/** Counts the signals for each push token instead of sending them. */
export class FakePassUpdateNotifier implements PassUpdateNotifier {
  private readonly signalCounts = new Map<string, number>();
  /** By push token; any other token is accepted. */
  readonly failureModes = new Map<string, 'unregistered' | 'unavailable'>();

  async notifyDevice(pushToken: string) {
    this.signalCounts.set(pushToken, this.countSignals(pushToken) + 1);
    const failureMode = this.failureModes.get(pushToken);
    if (failureMode === 'unavailable') {
      throw new Error(`simulated signal failure: pushToken=${pushToken}`);
    }
    return failureMode ?? 'accepted';
  }

  countSignals(pushToken: string): number {
    return this.signalCounts.get(pushToken) ?? 0;
  }

  close(): void {}
}
