import {zodResolver} from '@hookform/resolvers/zod';
import Clock from 'lucide-react-native/icons/clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {
  abstractInputSchema,
  MAX_ABSTRACT_LENGTH,
  type Abstract,
  type AbstractInput,
  type Cfp,
} from '../../../domain/api/callForPapers';
import {formatDateTime} from '../../../domain/time';
import {cfpApi} from '../../api/callForPapers';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {confirmDiscard, requestConfirmation} from '../../components/confirmation';
import {CountedTextField} from '../../components/form/CountedTextField';
import {DraftSubmitButtons} from '../../components/form/DraftSubmitButtons';
import {FormField} from '../../components/form/FormField';
import {TextField} from '../../components/form/TextField';
import {Row} from '../../components/Layout';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useStoredFormDraft} from '../../hooks/useStoredFormDraft';
import {useAppNavigation} from '../../navigation/types';
import {ABSTRACT_STATUS_CHIPS} from './abstractChips';
import {ABSTRACT_DRAFT_RECORD, type AbstractDraft} from './abstractDraft';

export interface AbstractFormProps {
  cfp: Cfp;
  abstract: Abstract | null;
  draft: AbstractDraft | null;
}

export function AbstractForm({cfp, abstract, draft}: AbstractFormProps) {
  const navigation = useAppNavigation();
  const [createAbstract] = cfpApi.useCreateAbstractMutation();
  const [updateAbstract] = cfpApi.useUpdateAbstractMutation();
  const [deleteAbstract] = cfpApi.useDeleteAbstractMutation();
  const [restoredDraft] = useState(draft);
  const form = useForm({
    resolver: zodResolver(abstractInputSchema),
    values: restoredDraft ?? {title: abstract?.title ?? '', body: abstract?.body ?? ''},
    resetOptions: {keepDirtyValues: true},
  });
  const removeDraft = useStoredFormDraft(form, ABSTRACT_DRAFT_RECORD, abstract?.id ?? cfp.eventId);
  const isSubmitted = abstract?.status === 'submitted';

  const closeForm = async (message: string) => {
    navigation.goBack();
    showToast(message);
    await removeDraft();
  };
  const saveAbstract = async (body: AbstractInput, message: string) => {
    await (
      abstract
        ? updateAbstract({params: {id: abstract.id}, body})
        : createAbstract({params: {id: cfp.eventId}, body})
    ).unwrap();
    await closeForm(message);
  };
  const submission = useFormSubmit(form, values =>
    saveAbstract({...values, status: 'submitted'}, isSubmitted ? 'Changes saved' : 'Abstract submitted'),
  );
  const draftSubmission = useFormSubmit(form, values =>
    saveAbstract({...values, status: 'draft'}, 'Draft saved'),
  );
  const discard = useAsyncAction(async () => (await confirmDiscard()) && closeForm('Changes discarded'));

  const withdrawal = useAsyncAction(async (id: string) => {
    if (
      await requestConfirmation({
        title: 'Withdraw this abstract?',
        message: 'It won’t be considered. You can submit it again until the deadline.',
        confirmLabel: 'Withdraw',
        isDestructive: true,
      })
    ) {
      await updateAbstract({params: {id}, body: {status: 'withdrawn'}}).unwrap();
      navigation.goBack();
      showToast('Abstract withdrawn');
    }
  });
  const deletion = useAsyncAction(async (id: string) => {
    if (
      await requestConfirmation({
        title: 'Delete this abstract?',
        message: 'Its text can’t be recovered.',
        confirmLabel: 'Delete',
        isDestructive: true,
      })
    ) {
      await deleteAbstract({params: {id}}).unwrap();
      await closeForm('Abstract deleted');
    }
  });
  const leaveForm = () => {
    navigation.goBack();
    if (draft) {
      showToast('Not sent yet. Your text is kept on this phone.', {tone: 'info'});
    }
  };

  return (
    <Screen
      title={abstract ? 'Your abstract' : 'New abstract'}
      subtitle={cfp.event.title}
      onBack={leaveForm}
      footer={
        isSubmitted ? (
          <SubmitButton action={submission} label="Save changes" />
        ) : (
          <DraftSubmitButtons
            submission={submission}
            draftSubmission={draftSubmission}
            submitLabel="Submit"
          />
        )
      }>
      <Row gap="xs" wrap>
        {abstract && <Chip {...ABSTRACT_STATUS_CHIPS[abstract.status]} />}
        <Chip icon={Clock} label={`Due ${formatDateTime(cfp.deadline, cfp.event.timezone)}`} />
      </Row>
      {restoredDraft && (
        <Banner
          tone="warning"
          message="We kept the text that you hadn’t sent."
          trailing={<Button isCompact variant="secondary" label="Discard" onPress={discard.run} />}
        />
      )}
      <FormField form={form} name="title">
        {field => <TextField {...field} label="Title" />}
      </FormField>
      <FormField form={form} name="body">
        {field => (
          <CountedTextField
            {...field}
            label="Abstract"
            limit={MAX_ABSTRACT_LENGTH}
            isTall
            placeholder="What is your talk about, and what will people take away?"
          />
        )}
      </FormField>
      <Banner
        icon={EyeOff}
        message="Reviewers don’t see who you are. Leave your name and organization out of the text."
      />
      {abstract && (
        <Button
          variant="dangerText"
          label={isSubmitted ? 'Withdraw abstract' : 'Delete abstract'}
          onPress={() => (isSubmitted ? withdrawal : deletion).run(abstract.id)}
        />
      )}
    </Screen>
  );
}
