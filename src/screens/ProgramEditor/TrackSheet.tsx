import {zodResolver} from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {trackInputSchema, type Program, type Track} from '../../../domain/api/program';
import {categoryColors} from '../../../domain/brand/colors';
import {getDefaultTrackColor} from '../../../domain/program/trackColors';
import {programEditorApi} from '../../api/programEditor';
import {FieldFrame, type FieldProps} from '../../components/form/FieldFrame';
import {FormField} from '../../components/form/FormField';
import {TextField} from '../../components/form/TextField';
import {Icon} from '../../components/Icon';
import {Row} from '../../components/Layout';
import {Touchable} from '../../components/Touchable';
import {radii, sizes} from '../../constants/theme';
import {useFormSubmit} from '../../hooks/useFormSubmit';
import {ResourceSheet} from './ResourceSheet';

/** In the order of `categoryColors`. */
const COLOR_NAMES = ['Orange', 'Blue', 'Green', 'Purple', 'Brown', 'Pink', 'Teal', 'Slate'];

function ColorField({value, onChange, ...frameProps}: FieldProps<string>) {
  return (
    <FieldFrame {...frameProps}>
      <Row role="radiogroup" aria-label={frameProps.label} gap="xs" wrap>
        {categoryColors.map((color, index) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={COLOR_NAMES[index]}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.swatch, {backgroundColor: color}]}>
            {color === value && <Icon icon={Check} color="textInverse" />}
          </Touchable>
        ))}
      </Row>
    </FieldFrame>
  );
}

interface TrackSheetProps {
  program: Program;
  track?: Track;
  onSaved?(track: Track): void;
  onClose(): void;
}

export function TrackSheet({program: {event, tracks}, track, onSaved, onClose}: TrackSheetProps) {
  const [createTrack] = programEditorApi.useCreateTrackMutation();
  const [updateTrack] = programEditorApi.useUpdateTrackMutation();
  const [deleteTrack] = programEditorApi.useDeleteTrackMutation();
  const form = useForm({
    resolver: zodResolver(trackInputSchema),
    defaultValues: {name: track?.name ?? '', color: track?.color ?? getDefaultTrackColor(tracks.length)},
  });
  const submission = useFormSubmit(form, async body => {
    const savedTrack = await (
      track ? updateTrack({params: {id: track.id}, body}) : createTrack({params: {id: event.id}, body})
    ).unwrap();
    onSaved?.(savedTrack);
    onClose();
  });
  return (
    <ResourceSheet
      noun="track"
      resource={track}
      isDirty={form.formState.isDirty}
      submission={submission}
      deleteResource={deleteTrack}
      onClose={onClose}>
      <FormField form={form} name="name">
        {field => <TextField {...field} autoFocus={!track} label="Track name" />}
      </FormField>
      <FormField form={form} name="color">
        {field => <ColorField {...field} label="Color" />}
      </FormField>
    </ResourceSheet>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    flexBasis: '20%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
