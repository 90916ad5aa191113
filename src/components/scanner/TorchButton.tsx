import Flashlight from 'lucide-react-native/icons/flashlight';
import {IconButton} from '../Button';

export function TorchButton({isOn, onChange}: {isOn: boolean; onChange(isOn: boolean): void}) {
  return (
    <IconButton
      icon={Flashlight}
      label={isOn ? 'Turn torch off' : 'Turn torch on'}
      variant={isOn ? 'primary' : 'dark'}
      onPress={() => onChange(!isOn)}
    />
  );
}
