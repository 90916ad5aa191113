import {zodResolver} from '@hookform/resolvers/zod';
import Ban from 'lucide-react-native/icons/ban';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Mic from 'lucide-react-native/icons/mic';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import type {AbstractDetail} from '../../../domain/api/decisions';
import {sessionInputSchema, type SessionInput} from '../../../domain/api/program';
import {getDurationMs, hasOverlap} from '../../../domain/program/intervals';
import type {ProgramIndex} from '../../../domain/program/programIndex';
import {formatSessionDuration} from '../../../domain/program/sessionText';
import {formatDay} from '../../../domain/time';
import {cfpApi} from '../../api/callForPapers';
import {programEditorApi} from '../../api/programEditor';
import {Banner} from '../../components/Banner';
import {IconButton} from '../../components/Button';
import {DateTimeField} from '../../components/form/DateTimeField';
import {FormField} from '../../components/form/FormField';
import {TextField} from '../../components/form/TextField';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/SubmitButton';
import {showToast} from '../../components/toast';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {useAppNavigation, type ScreenParams} from '../../navigation/types';
import {pickChangedFields} from '../../utils/pickChangedFields';
import {ResourceField} from './ResourceField';
import {RoomSheet} from './RoomSheet';
import {buildInterval, buildSessionFormValues} from './sessionFormValues';
import {SessionMenu} from './SessionMenu';
import {AudienceNotice, DoubleBookingWarnings} from './SessionNotices';
import {SpeakersField} from './SpeakersField';
import {TrackSheet} from './TrackSheet';

interface SessionFormProps {
  program: ProgramIndex;
  params: ScreenParams['SessionEditor'];
  abstract?: AbstractDetail;
}

export function SessionForm({program, params, abstract}: SessionFormProps) {
  const navigation = useAppNavigation();
  const {eventId, sessionId = ''} = params;
  const {timezone} = program.event;
  const session = program.sessionsById.get(sessionId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [createSession] = programEditorApi.useCreateSessionMutation();
  const [updateSession] = programEditorApi.useUpdateSessionMutation();
  const [scheduleAbstract] = cfpApi.useScheduleAbstractMutation();
  const {data: management} = programEditorApi.useGetProgramManagementQuery({params: {id: eventId}});
  const form = useForm({
    resolver: zodResolver(sessionInputSchema),
    defaultValues: buildSessionFormValues(program, params, abstract),
  });
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const [startsAt, endsAt, roomId = null, speakerIds = []] = useWatch({
    control: form.control,
    name: ['startsAt', 'endsAt', 'roomId', 'speakerIds'],
  });
  const authorSpeakerIds =
    management?.speakers.filter(({userId}) => userId === abstract?.userId).map(({id}) => id) ?? [];
  const draft = {
    id: sessionId,
    startsAt,
    endsAt,
    roomId,
    speakerIds: [...new Set([...authorSpeakerIds, ...speakerIds])],
    isCancelled: session?.isCancelled ?? false,
  };

  const closeForm = () => {
    disableGuard();
    navigation.goBack();
  };
  const saveSession = (body: SessionInput) => {
    if (abstract) {
      return scheduleAbstract({params: {id: abstract.id}, body});
    }
    return sessionId
      ? updateSession({params: {id: sessionId}, body: pickChangedFields(body, form.formState.defaultValues)})
      : createSession({params: {id: eventId}, body});
  };
  const submission = useFormSubmit(form, async body => {
    await saveSession(body).unwrap();
    closeForm();
    showToast(`Saved for ${formatDay(body.startsAt, timezone)}`);
  });
  const moveStart = (newStart: string) =>
    form.setValue('endsAt', buildInterval(newStart, getDurationMs(draft)).endsAt, {shouldDirty: true});

  return (
    <Screen
      title={sessionId ? 'Edit session' : 'New session'}
      headerRight={
        session && (
          <IconButton
            icon={EllipsisVertical}
            label="Duplicate, cancel or delete"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }
      footer={
        <>
          {session && <AudienceNotice session={session} nextSlot={draft} />}
          <SubmitButton action={submission} label={sessionId ? 'Save' : 'Add session'} />
        </>
      }>
      {abstract && (
        <Banner
          icon={Mic}
          message={`${abstract.authorName} becomes the speaker, is told that the talk is accepted, and is asked for a bio and slides.`}
        />
      )}
      {session?.isCancelled && <Banner tone="neutral" icon={Ban} message="This session is cancelled." />}
      <FormField form={form} name="title">
        {field => <TextField {...field} label="Title" />}
      </FormField>
      <FormField form={form} name="startsAt">
        {field => (
          <DateTimeField
            {...field}
            label="Starts"
            timezone={timezone}
            hint={
              endsAt <= startsAt || hasOverlap(draft, program.event)
                ? undefined
                : 'This is outside the event’s dates and hours.'
            }
            onChange={value => {
              moveStart(value ?? startsAt);
              field.onChange(value);
            }}
          />
        )}
      </FormField>
      <FormField form={form} name="endsAt">
        {field => (
          <DateTimeField {...field} label="Ends" timezone={timezone} hint={formatSessionDuration(draft)} />
        )}
      </FormField>
      <FormField form={form} name="roomId">
        {field => (
          <ResourceField
            {...field}
            label="Room"
            resources={program.rooms}
            renderCreationSheet={props => <RoomSheet {...props} eventId={eventId} />}
          />
        )}
      </FormField>
      <DoubleBookingWarnings program={program} draft={draft} />
      <FormField form={form} name="speakerIds">
        {field => (
          <SpeakersField {...field} label={abstract ? 'Co-speakers' : 'Speakers'} program={program} />
        )}
      </FormField>
      <FormField form={form} name="trackId">
        {field => (
          <ResourceField
            {...field}
            label="Track"
            resources={program.tracks}
            renderCreationSheet={props => <TrackSheet {...props} program={program} />}
          />
        )}
      </FormField>
      <FormField form={form} name="description">
        {field => <TextField {...field} multiline isOptional label="Description" />}
      </FormField>
      {session && isMenuOpen && (
        <SessionMenu
          duplicateNavigation="replace"
          session={session}
          onClose={() => setIsMenuOpen(false)}
          onStatusChanged={navigation.goBack}
          onDeleted={closeForm}
        />
      )}
    </Screen>
  );
}
