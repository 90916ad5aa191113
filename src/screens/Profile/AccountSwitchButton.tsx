import {Button} from '../../components/Button';
import {useSignOut} from './useSignOut';

/** Signs out, and opens `linkPath` after the next sign-in. */
export function AccountSwitchButton({linkPath}: {linkPath: string}) {
  return <Button variant="text" label="Use another account" onPress={useSignOut(linkPath).run} />;
}
