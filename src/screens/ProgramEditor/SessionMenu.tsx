import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {Session} from '../../../domain/api/program';
import {programEditorApi} from '../../api/programEditor';
import {requestConfirmation, type ConfirmationOptions} from '../../components/confirmation';
import {MenuSheet} from '../../components/Sheet';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useAppNavigation} from '../../navigation/types';
import {useAudienceText} from './useAudienceText';

interface SessionMenuProps {
  session: Session;
  /** `replace` puts the duplicate's form in the position of the current screen. */
  duplicateNavigation: 'push' | 'replace';
  onClose(): void;
  /** Called after the session was cancelled or restored. */
  onStatusChanged?(): void;
  onDeleted?(): void;
}

export function SessionMenu({
  session,
  duplicateNavigation,
  onClose,
  onStatusChanged,
  onDeleted,
}: SessionMenuProps) {
  const navigation = useAppNavigation();
  const {id, eventId, title, isCancelled} = session;
  const [updateSession] = programEditorApi.useUpdateSessionMutation();
  const [deleteSession] = programEditorApi.useDeleteSessionMutation();
  const audienceText = useAudienceText(session, {...session, isCancelled: !isCancelled});
  const action = useAsyncAction(
    async (confirmation: ConfirmationOptions, applyChange: () => Promise<unknown>) => {
      if (await requestConfirmation({message: audienceText, cancelLabel: 'Go back', ...confirmation})) {
        await applyChange();
        showToast('Program updated');
      }
    },
  );
  const statusVerb = isCancelled ? 'Restore' : 'Cancel';

  return (
    <MenuSheet
      title={title}
      onClose={onClose}
      items={[
        {
          title: 'Duplicate',
          icon: Copy,
          onPress: () => navigation[duplicateNavigation]('SessionEditor', {eventId, sourceSessionId: id}),
        },
        {
          title: `${statusVerb} session`,
          icon: isCancelled ? Undo2 : Ban,
          subtitle: isCancelled ? undefined : 'It stays in the program, marked as cancelled',
          onPress: () =>
            action.run(
              {
                title: `${statusVerb} “${title}”?`,
                confirmLabel: `${statusVerb} session`,
                isDestructive: !isCancelled,
              },
              () =>
                updateSession({params: {id}, body: {isCancelled: !isCancelled}})
                  .unwrap()
                  .then(() => onStatusChanged?.()),
            ),
        },
        {
          title: 'Delete',
          icon: Trash,
          tone: 'danger',
          onPress: () =>
            action.run(
              {
                title: `Delete “${title}”?`,
                message: `This can’t be undone. ${isCancelled ? '' : audienceText}`,
                confirmLabel: 'Delete',
                isDestructive: true,
              },
              () =>
                deleteSession({params: {id}})
                  .unwrap()
                  .then(() => onDeleted?.()),
            ),
        },
      ]}
    />
  );
}
