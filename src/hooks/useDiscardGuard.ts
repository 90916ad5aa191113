import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {confirmDiscard} from '../components/confirmation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before the user leaves a screen with unsaved input. Call the returned function before leaving after a
 * save. While `onBack` is set, the system's back button and gesture call it instead of leaving.
 */
export function useDiscardGuard(hasUnsavedInput: boolean, onBack?: () => void): () => void {
  const navigation = useNavigation();
  const isDisabled = useRef(false);
  usePreventRemove(hasUnsavedInput || onBack !== undefined, async ({data}) => {
    if (onBack && BACK_ACTION_TYPES.includes(data.action.type)) {
      onBack();
    } else if (isDisabled.current || !hasUnsavedInput || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isDisabled.current = true;
  };
}
