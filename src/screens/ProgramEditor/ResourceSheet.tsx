import type {ReactNode} from 'react';
import {Button} from '../../components/Button';
import {requestConfirmation} from '../../components/confirmation';
import {FormSheet} from '../../components/form/FormSheet';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction, type AsyncAction} from '../../hooks/useAsyncAction';

interface ResourceSheetProps {
  noun: 'room' | 'track';
  /** Undefined while creating. */
  resource: {id: string; name: string} | undefined;
  isDirty: boolean;
  submission: AsyncAction;
  deleteResource(request: {params: {id: string}}): {unwrap(): Promise<unknown>};
  onClose(): void;
  children: ReactNode;
}

/** The frame of the room and track forms: title, Save, Delete and the question before discarding. */
export function ResourceSheet({
  noun,
  resource,
  isDirty,
  submission,
  deleteResource,
  onClose,
  children,
}: ResourceSheetProps) {
  const deletion = useAsyncAction(async () => {
    if (
      resource &&
      (await requestConfirmation({
        title: `Delete ${resource.name}?`,
        message: `Its sessions stay in the program, without a ${noun}.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      }))
    ) {
      await deleteResource({params: {id: resource.id}}).unwrap();
      onClose();
    }
  });
  return (
    <FormSheet
      title={`${resource ? 'Edit' : 'New'} ${noun}`}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <SubmitButton
          action={submission}
          label={`Save ${noun}`}
          summary={resource && <Button variant="dangerText" label="Delete" onPress={deletion.run} />}
        />
      }>
      {children}
    </FormSheet>
  );
}
