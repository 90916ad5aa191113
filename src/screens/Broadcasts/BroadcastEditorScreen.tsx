import Send from 'lucide-react-native/icons/send';
import Users from 'lucide-react-native/icons/users';
import {broadcastSchema} from '../../../domain/api/broadcasts';
import type {EventDetail} from '../../../domain/api/events';
import {useEvent} from '../../api/events';
import {useServerConfig} from '../../api/serverConfig';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Section} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {SwitchField} from '../../components/form/ChoiceFields';
import {DateTimeField} from '../../components/form/DateTimeField';
import {DraftSubmitButtons} from '../../components/form/DraftSubmitButtons';
import {FormField} from '../../components/form/FormField';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {Column} from '../../components/Layout';
import {QueryView} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {ScreenParams, ScreenProps} from '../../navigation/types';
import {
  AUDIENCE_LABELS,
  CHANNELS,
  describeReach,
  describeSmsLength,
  PUSH_DELAY_NOTICE,
} from './broadcastText';
import {MessagePreview} from './MessagePreview';
import {useBroadcastForm} from './useBroadcastForm';

const CHANNEL_OPTIONS = broadcastSchema.shape.channel.options.map(value => ({
  value,
  label: CHANNELS[value].label,
}));
const AUDIENCE_OPTIONS = broadcastSchema.shape.audience.options.map(value => ({
  value,
  label: AUDIENCE_LABELS[value],
}));

type SectionProps = ReturnType<typeof useBroadcastForm> & {event: EventDetail};

function AudienceFields({event, form, values, audienceCount}: SectionProps) {
  return (
    <Column gap="xs">
      <FormField form={form} name="audience">
        {field => <SelectField {...field} label="Send to" icon={Users} options={AUDIENCE_OPTIONS} />}
      </FormField>
      {values.audience === 'tier' && (
        <FormField form={form} name="tierId">
          {field => (
            <SelectField
              {...field}
              label="Ticket type"
              options={event.tiers.map(({id, name}) => ({value: id, label: name}))}
            />
          )}
        </FormField>
      )}
      <AppText variant="detail" color="textMuted" aria-live="polite">
        <AppText variant="labelBold">{describeReach(audienceCount) ?? ' '}</AppText>
        {audienceCount &&
          audienceCount.reachableCount < audienceCount.recipientCount &&
          `\n${CHANNELS[values.channel].skipReason}`}
      </AppText>
    </Column>
  );
}

function ScheduleFields({event, form, values}: SectionProps) {
  return (
    <Column gap="xs">
      <FormField form={form} name="isScheduled">
        {field => <SwitchField {...field} label="Schedule for later" />}
      </FormField>
      {values.isScheduled && (
        <FormField form={form} name="sendAt">
          {field => (
            <DateTimeField
              {...field}
              label="Send at"
              timezone={event.timezone}
              hint="In the event’s time zone. People who register by then get it too."
            />
          )}
        </FormField>
      )}
    </Column>
  );
}

function BroadcastEditor({
  event,
  broadcastId,
  initialFields,
}: ScreenParams['BroadcastEditor'] & {event: EventDetail}) {
  const state = useBroadcastForm(event, broadcastId, initialFields);
  const {form, values, submission, draftSubmission, testSubmission} = state;
  const isSms = values.channel === 'sms';
  const isUnavailable = useServerConfig()?.hasSms === false && isSms;
  const footer = (
    <DraftSubmitButtons
      submission={submission}
      draftSubmission={draftSubmission}
      submitLabel={values.isScheduled ? 'Schedule' : 'Send now'}
      isSubmitDisabled={isUnavailable}
    />
  );
  return (
    <Screen title={broadcastId ? 'Edit broadcast' : 'New broadcast'} subtitle={event.title} footer={footer}>
      <FormField form={form} name="channel">
        {field => <SegmentedControl {...field} options={CHANNEL_OPTIONS} />}
      </FormField>
      {values.channel === 'push' && <Banner message={PUSH_DELAY_NOTICE} />}
      {isUnavailable && (
        <Banner tone="warning" message="Text messages aren’t set up on this server. Use email instead." />
      )}
      <AudienceFields {...state} event={event} />
      {/* An SMS has no subject, but an invalid one that was typed for another channel blocks the form. */}
      <FormField form={form} name="subject">
        {field =>
          (!isSms || field.error) && (
            <TextField {...field} isOptional label="Subject" placeholder={event.title} />
          )
        }
      </FormField>
      <FormField form={form} name="body">
        {field => <TextField {...field} multiline label="Message" />}
      </FormField>
      <ScheduleFields {...state} event={event} />
      <Section
        title="Preview"
        trailing={isSms && <Chip label={`${describeSmsLength(event, values.body)} each`} />}>
        <MessagePreview event={event} content={values} />
        <Button
          variant="text"
          icon={Send}
          label="Send a test to myself"
          disabled={isUnavailable}
          isLoading={testSubmission.isRunning}
          onPress={testSubmission.run}
        />
      </Section>
    </Screen>
  );
}

export function BroadcastEditorScreen({route: {params}}: ScreenProps<'BroadcastEditor'>) {
  return (
    <QueryView query={useEvent(params.eventId)} screenTitle="Broadcast">
      {event => <BroadcastEditor {...params} event={event} />}
    </QueryView>
  );
}
