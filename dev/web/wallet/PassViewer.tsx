import {useEffect, useState, type ReactNode} from 'react';
import {presentSystemSheet} from '../services/systemSheet';
import {PassBack, PassFront} from './PassFaces';
import {refreshPasses, removePass, useStoredPasses, type StoredPass} from './passLibrary';
import './pass.css';

function PassViewer({pass, children}: {pass: StoredPass; children: ReactNode}) {
  const [isBackShown, setIsBackShown] = useState(false);
  return (
    <div className="pass-viewer">
      <div className="pass-content" tabIndex={0}>
        {pass.changeMessages?.map(message => (
          <div key={message} role="status" className="pass-notification">
            <img alt="" src={pass.imageUrls.icon} />
            {message}
          </div>
        ))}
        {isBackShown ? <PassBack pass={pass} /> : <PassFront pass={pass} />}
      </div>
      <div className="pass-actions">
        <button onClick={() => setIsBackShown(!isBackShown)}>{isBackShown ? 'Front' : 'Details'}</button>
        {children}
      </div>
    </div>
  );
}

function InstalledPassViewer({
  serialNumber,
  onRemove,
}: {
  serialNumber: string;
  onRemove(pass: StoredPass): void;
}) {
  const pass = useStoredPasses()[serialNumber];
  const [refreshLabel, setRefreshLabel] = useState('Refresh');
  const startRefresh = () => {
    setRefreshLabel('Updating…');
    refreshPasses().then(
      () => setRefreshLabel('Refresh'),
      () => setRefreshLabel('Retry'),
    );
  };
  useEffect(startRefresh, []);
  return (
    pass && (
      <PassViewer pass={pass}>
        <button onClick={startRefresh}>{refreshLabel}</button>
        <button onClick={() => onRemove(pass)}>Remove</button>
      </PassViewer>
    )
  );
}

/** Resolves with whether the user chose to add `pass`. */
export async function presentAddPassSheet(pass: StoredPass): Promise<boolean> {
  const isConfirmed = await presentSystemSheet<true>('Add to Wallet', close => (
    <PassViewer pass={pass}>
      <button className="pass-confirm" onClick={() => close(true)}>
        Add
      </button>
    </PassViewer>
  ));
  return isConfirmed ?? false;
}

export async function presentInstalledPass(serialNumber: string): Promise<void> {
  const removedPass = await presentSystemSheet<StoredPass>('Wallet', close => (
    <InstalledPassViewer serialNumber={serialNumber} onRemove={close} />
  ));
  if (removedPass) {
    await removePass(removedPass);
  }
}
