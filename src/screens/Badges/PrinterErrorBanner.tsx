import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {showErrorToast} from '../../components/toast';
import {PrinterError} from '../../services/badges';
import {useServices} from '../../services/context';

const FAILURE_MESSAGES = {
  denied: 'Allow Turnout to use Bluetooth to reach your printer.',
  bluetooth_off: 'Bluetooth is off. Turn it on and try again.',
  unsupported: 'That device isn’t a printer Turnout can use.',
  unreachable: 'We couldn’t reach the printer. Check that it’s on, nearby and has paper.',
};

export function PrinterErrorBanner({error}: {error: unknown}) {
  const {camera} = useServices();
  const failure = error instanceof PrinterError ? error.failure : 'unreachable';
  const settingsButton = (
    <Button
      isCompact
      variant="dangerText"
      label="Settings"
      onPress={() => camera.openSettings().catch(showErrorToast)}
    />
  );
  return error ? (
    <Banner
      tone="danger"
      message={FAILURE_MESSAGES[failure]}
      trailing={failure === 'denied' && settingsButton}
    />
  ) : null;
}
