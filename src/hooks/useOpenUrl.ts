import {showToast} from '../components/toast';
import {useServices} from '../services/context';

export function useOpenUrl(): (url: string) => void {
  const {links} = useServices();
  return url => {
    links.openUrl(url).catch(() => showToast('No app on this phone can open that link.', {tone: 'danger'}));
  };
}
