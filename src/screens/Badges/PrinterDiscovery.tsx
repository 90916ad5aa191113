import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Printer from 'lucide-react-native/icons/printer';
import {useEffect, useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Section} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {StatusMessage} from '../../components/StateViews';
import {colors} from '../../constants/theme';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import type {PrinterDevice} from '../../services/badges';
import {useServices} from '../../services/context';
import {PrinterErrorBanner} from './PrinterErrorBanner';

export function PrinterDiscovery({onPair}: {onPair(device: PrinterDevice): Promise<void>}) {
  const {badgePrinter} = useServices();
  const [devices, setDevices] = useState<PrinterDevice[]>([]);
  const [discoveryError, setDiscoveryError] = useState<unknown>();
  const [selectedId, setSelectedId] = useState<string>();
  const pairing = useAsyncAction((device: PrinterDevice) => {
    setSelectedId(device.id);
    return onPair(device);
  }, 'inline');

  useEffect(() => {
    if (discoveryError) {
      return undefined;
    }
    const discovery = badgePrinter
      .discoverDevices(device =>
        setDevices(knownDevices =>
          knownDevices.some(({id}) => id === device.id) ? knownDevices : [...knownDevices, device],
        ),
      )
      .catch(setDiscoveryError);
    return () => {
      discovery.then(stopDiscovery => stopDiscovery?.());
    };
  }, [badgePrinter, discoveryError]);

  return (
    <>
      <StatusMessage
        icon={Printer}
        title="Pair a badge printer"
        message="Turn on your Bluetooth label or receipt printer and choose it below."
      />
      <PrinterErrorBanner error={discoveryError ?? pairing.error} />
      {discoveryError ? (
        <Button label="Search again" onPress={() => setDiscoveryError(undefined)} />
      ) : (
        <Section
          title="Nearby"
          trailing={<ActivityIndicator aria-label="Searching" color={colors.primary} />}>
          {devices.length === 0 && (
            <AppText color="textMuted">
              Looking for printers. Yours must support Bluetooth Low Energy.
            </AppText>
          )}
          {devices.map(device => (
            <ListRow
              key={device.id}
              icon={Bluetooth}
              title={device.name}
              subtitle={pairing.isRunning && device.id === selectedId ? 'Connecting…' : null}
              onPress={() => pairing.run(device)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
