import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {showErrorToast} from '../../components/toast';
import {PrinterError} from '../../services/badges';
import {useServices} from '../../services/context';
import {describePrinterError} from './describePrinterError';

export function PrinterErrorBanner({error}: {error: unknown}) {
  const {camera} = useServices();
  const isDenied = error instanceof PrinterError && error.failure === 'denied';
  const settingsButton = (
    <Button
      isCompact
      variant="dangerText"
      label="Settings"
      onPress={() => camera.openSettings().catch(showErrorToast)}
    />
  );
  return error ? (
    <Banner tone="danger" message={describePrinterError(error)} trailing={isDenied && settingsButton} />
  ) : null;
}
