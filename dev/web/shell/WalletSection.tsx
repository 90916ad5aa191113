import {useEffect} from 'react';
import {joinDetails} from '../../../domain/text';
import {refreshPasses, useStoredPasses, walletDevice} from '../wallet/passLibrary';
import {presentInstalledPass} from '../wallet/PassViewer';
import {PanelSection, SettingOptions} from './controls';
import {usePolledResource} from './usePolledResource';

export function WalletSection() {
  const passes = Object.values(useStoredPasses());
  const signalCount = usePolledResource<{signalCount: number}>(
    `/dev/wallet/signals/${walletDevice.pushToken}`,
  )?.signalCount;
  useEffect(() => {
    refreshPasses().catch(console.warn);
  }, [signalCount]);

  return (
    <PanelSection title="Wallet">
      <SettingOptions name="wallet" label="App" />
      <div className="messages">
        {passes.length === 0 && <small>No pass yet. Open a ticket and tap Add to Wallet.</small>}
        {passes.map(({document, changeMessages = []}) => (
          <button key={document.serialNumber} onClick={() => presentInstalledPass(document.serialNumber)}>
            {document.description}
            <small>
              {joinDetails(document.voided ? 'Void' : document.semantics?.attendeeName, ...changeMessages)}
            </small>
          </button>
        ))}
      </div>
    </PanelSection>
  );
}
