import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {broadcastFieldsSchema, type BroadcastFields} from '../../../domain/api/broadcasts';
import type {EventDetail} from '../../../domain/api/events';
import {joinDetails} from '../../../domain/text';
import {broadcastApi, useAudienceCount} from '../../api/broadcasts';
import {requestConfirmation} from '../../components/confirmation';
import {showToast} from '../../components/toast';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useAppNavigation} from '../../navigation/types';
import {useCurrentUser} from '../../store/hooks';
import {describeAudience, describeReach} from './broadcastText';

const formSchema = broadcastFieldsSchema
  .safeExtend({isScheduled: z.boolean()})
  .transform(fields => ({...fields, sendAt: fields.isScheduled ? fields.sendAt : null}));

const EMPTY_FIELDS: BroadcastFields = {
  channel: 'email',
  audience: 'all',
  tierId: null,
  subject: '',
  body: '',
  sendAt: null,
};

export function useBroadcastForm(event: EventDetail, broadcastId?: string, initialFields = EMPTY_FIELDS) {
  const navigation = useAppNavigation();
  const {phone} = useCurrentUser();
  const [createBroadcast] = broadcastApi.useCreateBroadcastMutation();
  const [replaceBroadcast] = broadcastApi.useReplaceBroadcastMutation();
  const [sendTestBroadcast] = broadcastApi.useSendTestBroadcastMutation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {...initialFields, isScheduled: Boolean(initialFields.sendAt)},
  });
  const values = form.watch();
  const audienceCount = useAudienceCount(event.id, values);
  const disableGuard = useDiscardGuard(form.formState.isDirty && Boolean(values.body || values.subject));

  const saveBroadcast = async (body: BroadcastFields, toastText: string) => {
    await (
      broadcastId
        ? replaceBroadcast({params: {id: broadcastId}, body})
        : createBroadcast({body: {...body, eventId: event.id}})
    ).unwrap();
    disableGuard();
    navigation.goBack();
    showToast(toastText);
  };

  const submission = useFormSubmit(form, async fields => {
    const message = `${joinDetails(describeAudience(event, fields), describeReach(audienceCount))}. It can’t be taken back.`;
    // A push broadcast reaches the inbox of a recipient who has no push token.
    const deliveryCount =
      fields.channel === 'push' ? audienceCount?.recipientCount : audienceCount?.reachableCount;
    if (fields.sendAt) {
      await saveBroadcast(fields, 'Broadcast scheduled');
    } else if (fields.isScheduled) {
      form.setError('sendAt', {message: 'Choose a date and time.'});
    } else if (deliveryCount === 0) {
      showToast('This would reach nobody. Choose another audience or channel, or schedule it.', {
        tone: 'warning',
      });
    } else if (await requestConfirmation({title: 'Send this now?', message, confirmLabel: 'Send'})) {
      await saveBroadcast(fields, 'Your broadcast is on its way');
    }
  });
  const draftSubmission = useFormSubmit(form, fields =>
    saveBroadcast({...fields, isDraft: true}, 'Draft saved'),
  );
  const testSubmission = useAsyncAction(async () => {
    if (values.channel === 'sms' && !phone) {
      showToast('A test text needs your mobile number.', {
        tone: 'info',
        action: {label: 'Add it', onPress: () => navigation.navigate('EditProfile')},
      });
    } else if (await form.trigger(['subject', 'body'])) {
      await sendTestBroadcast({params: {id: event.id}, body: form.getValues()}).unwrap();
      showToast('A test is on its way to you');
    }
  });

  return {form, values, audienceCount, submission, draftSubmission, testSubmission};
}
