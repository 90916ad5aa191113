import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {requestConfirmation} from '../components/confirmation';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard your changes?',
    message: 'What you entered here won’t be saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before the user leaves a screen with unsaved input. Call the returned function before leaving after a save. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const isDisabled = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({data}) => {
    if (isDisabled.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isDisabled.current = true;
  };
}
