import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import type {z} from 'zod';
import {getFileId} from '../../../domain/api/files';
import {MAX_SPEAKER_BIO_LENGTH, speakerInputSchema, type ManagedSpeaker} from '../../../domain/api/program';
import {getErrorMessage} from '../../api/apiError';
import {programEditorApi} from '../../api/programEditor';
import {speakerPortalApi, useSpeakerPortal} from '../../api/speakerPortal';
import {SwitchField} from '../../components/form/ChoiceFields';
import {CountedTextField} from '../../components/form/CountedTextField';
import {EntityFormScreen} from '../../components/form/EntityFormScreen';
import {FormField} from '../../components/form/FormField';
import {ImageField} from '../../components/form/ImageField';
import {NAME_INPUT_PROPS, OptionalEmailField, TextField} from '../../components/form/TextField';
import {QueryView} from '../../components/QueryView';
import {showToast} from '../../components/toast';
import type {ScreenParams, ScreenProps} from '../../navigation/types';
import {pickChangedFields} from '../../utils/pickChangedFields';

const SCREEN_TITLE = 'Speaker profile';

function SpeakerForm({
  eventId,
  isOrganizer,
  speaker,
}: ScreenParams['SpeakerEditor'] & {speaker?: ManagedSpeaker}) {
  const [createSpeaker] = programEditorApi.useCreateSpeakerMutation();
  const [updateSpeaker] = programEditorApi.useUpdateSpeakerMutation();
  const [inviteSpeaker] = speakerPortalApi.useInviteSpeakerMutation();
  const [shouldInvite, setShouldInvite] = useState(true);
  const {name = '', affiliation = '', bio = '', email = null, photoUrl} = speaker ?? {};
  const form = useForm({
    resolver: zodResolver(speakerInputSchema),
    defaultValues: {name, affiliation, bio, photoFileId: getFileId(photoUrl), ...(isOrganizer && {email})},
  });
  const typedEmail = useWatch({control: form.control, name: 'email'});
  const hasNewEmail = Boolean(typedEmail) && typedEmail !== email;
  const saveValues = async (body: z.output<typeof speakerInputSchema>) => {
    const {id} = await (
      speaker
        ? updateSpeaker({
            params: {id: speaker.id},
            body: pickChangedFields(body, form.formState.defaultValues),
          })
        : createSpeaker({params: {id: eventId}, body})
    ).unwrap();
    if (hasNewEmail && shouldInvite) {
      await inviteSpeaker({params: {id}})
        .unwrap()
        .then(
          () => showToast('Invitation sent'),
          error => showToast(`Saved, but not invited. ${getErrorMessage(error)}`, {tone: 'danger'}),
        );
    } else {
      showToast('Profile saved');
    }
  };

  return (
    <EntityFormScreen
      form={form}
      title={speaker ? SCREEN_TITLE : 'New speaker'}
      submitLabel={hasNewEmail && shouldInvite ? 'Save and invite' : 'Save'}
      saveValues={saveValues}>
      <FormField form={form} name="name">
        {field => <TextField {...field} {...NAME_INPUT_PROPS} label="Name" />}
      </FormField>
      {isOrganizer && (
        <FormField form={form} name="email">
          {field => <OptionalEmailField {...field} label="Email" hint="Attendees never see it." />}
        </FormField>
      )}
      {hasNewEmail && (
        <SwitchField
          label="Invite to the speaker portal"
          hint="They add their own bio, photo and slides."
          value={shouldInvite}
          onChange={setShouldInvite}
        />
      )}
      <FormField form={form} name="affiliation">
        {field => <TextField {...field} isOptional label="Role and organization" />}
      </FormField>
      <FormField form={form} name="photoFileId">
        {field => <ImageField {...field} isOptional label="Photo" />}
      </FormField>
      <FormField form={form} name="bio">
        {field => <CountedTextField {...field} isTall label="Bio" limit={MAX_SPEAKER_BIO_LENGTH} />}
      </FormField>
    </EntityFormScreen>
  );
}

function ExistingSpeakerForm(params: ScreenParams['SpeakerEditor'] & {speakerId: string}) {
  return (
    <QueryView query={useSpeakerPortal(params.speakerId)} screenTitle={SCREEN_TITLE}>
      {speaker => <SpeakerForm {...params} speaker={speaker} />}
    </QueryView>
  );
}

export function SpeakerEditorScreen({route: {params}}: ScreenProps<'SpeakerEditor'>) {
  return params.speakerId ? (
    <ExistingSpeakerForm {...params} speakerId={params.speakerId} />
  ) : (
    <SpeakerForm {...params} />
  );
}
