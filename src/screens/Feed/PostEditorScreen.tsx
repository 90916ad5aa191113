import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import type {z} from 'zod';
import type {EventSummary} from '../../../domain/api/events';
import {postInputSchema, type PostInput} from '../../../domain/api/posts';
import {joinDetails} from '../../../domain/text';
import {useAudienceCount} from '../../api/broadcasts';
import {useEvent} from '../../api/events';
import {postApi} from '../../api/posts';
import {useServerConfig} from '../../api/serverConfig';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {SwitchField} from '../../components/form/ChoiceFields';
import {FormField} from '../../components/form/FormField';
import {TextField} from '../../components/form/TextField';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import type {ScreenProps} from '../../navigation/types';
import {describeReach, describeSmsLength, PUSH_DELAY_NOTICE} from '../Broadcasts/broadcastText';

function DeliveryFields({
  form,
  event,
}: {
  form: UseFormReturn<z.input<typeof postInputSchema>, unknown, PostInput>;
  event: EventSummary;
}) {
  const hasSms = useServerConfig()?.hasSms;
  const emailCount = useAudienceCount(event.id, {channel: 'email', audience: 'all'});
  const smsCount = useAudienceCount(event.id, {channel: 'sms', audience: 'all'});
  const {body, includeEmail, includeSms} = form.watch();
  return (
    <>
      <Card>
        <FormField form={form} name="pushed">
          {field => <SwitchField {...field} label="Notify attendees" hint="A notification in the app" />}
        </FormField>
        <FormField form={form} name="includeEmail">
          {field => <SwitchField {...field} label="Also send by email" hint={describeReach(emailCount)} />}
        </FormField>
        {hasSms && (
          <FormField form={form} name="includeSms">
            {field => (
              <SwitchField
                {...field}
                label="Also send by SMS"
                hint={joinDetails(describeReach(smsCount), includeSms && describeSmsLength(event, body))}
              />
            )}
          </FormField>
        )}
      </Card>
      {!includeEmail && !includeSms && <Banner message={PUSH_DELAY_NOTICE} />}
    </>
  );
}

export function PostEditorScreen({route, navigation}: ScreenProps<'PostEditor'>) {
  const {eventId, post} = route.params;
  const event = useEvent(eventId).data;
  const [createPost] = postApi.useCreatePostMutation();
  const [updatePost] = postApi.useUpdatePostMutation();
  const form = useForm({
    resolver: zodResolver(postInputSchema),
    defaultValues: {body: post?.body ?? '', pushed: true, includeEmail: false, includeSms: false},
  });
  const disableGuard = useDiscardGuard(Boolean(form.formState.dirtyFields.body));
  const submission = useFormSubmit(form, async body => {
    await (
      post ? updatePost({params: {id: post.id}, body}) : createPost({params: {id: eventId}, body})
    ).unwrap();
    disableGuard();
    navigation.goBack();
    showToast(post ? 'Post saved' : 'Posted');
  });

  return (
    <Screen
      title={post ? 'Edit post' : 'New post'}
      subtitle={event?.title}
      footer={<SubmitButton action={submission} label={post ? 'Save' : 'Post'} />}>
      <FormField form={form} name="body">
        {field => (
          <TextField
            {...field}
            multiline
            label="Message"
            placeholder="What should attendees know?"
            hint={post && 'Nobody is notified again.'}
          />
        )}
      </FormField>
      {!post && event && <DeliveryFields form={form} event={event} />}
    </Screen>
  );
}
