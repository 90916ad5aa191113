import {SwitchField} from '../../components/form/ChoiceFields';
import {showErrorToast} from '../../components/toast';
import {useBadgePrintQueue, usePrinterState} from './useBadgePrintQueue';

export function BadgePrintingSwitch({hint}: {hint: string}) {
  const printQueue = useBadgePrintQueue();
  const isEnabled = usePrinterState(state => state.settings.printsOnCheckIn);
  return (
    <SwitchField
      label="Print a badge at each check-in"
      hint={hint}
      value={isEnabled}
      onChange={printsOnCheckIn => printQueue.saveSettings({printsOnCheckIn}).catch(showErrorToast)}
    />
  );
}
