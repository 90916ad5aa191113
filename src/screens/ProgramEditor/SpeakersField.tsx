import Mic from 'lucide-react-native/icons/mic';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import type {Speaker} from '../../../domain/api/program';
import {toggleItem} from '../../../domain/collections';
import type {ProgramIndex} from '../../../domain/program/programIndex';
import {programEditorApi} from '../../api/programEditor';
import {Button} from '../../components/Button';
import {OptionRow} from '../../components/form/ChoiceFields';
import type {FieldProps} from '../../components/form/FieldFrame';
import {PickerControl} from '../../components/form/PickerControl';
import {SearchField} from '../../components/form/TextField';
import {ItemList} from '../../components/ItemList';
import {Column} from '../../components/Layout';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/SubmitButton';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSearchResults} from '../../hooks/useSearchResults';

interface SpeakersFieldProps extends FieldProps<string[]> {
  program: ProgramIndex;
}

function getSearchText({name}: Speaker): string {
  return name;
}

function SpeakerPickerSheet({
  program,
  label,
  value,
  onChange,
  onClose,
}: SpeakersFieldProps & {onClose(): void}) {
  const speakerIds = value ?? [];
  const [searchQuery, setSearchQuery] = useState('');
  const [createSpeaker] = programEditorApi.useCreateSpeakerMutation();
  const speakers = useSearchResults(program.speakers, searchQuery, getSearchText);
  const name = searchQuery.trim();
  const isNewName =
    name !== '' && !speakers.some(speaker => speaker.name.toLowerCase() === name.toLowerCase());
  const creation = useAsyncAction(async () => {
    const {id} = await createSpeaker({params: {id: program.event.id}, body: {name}}).unwrap();
    onChange([...speakerIds, id]);
    setSearchQuery('');
  }, 'inline');

  return (
    <Sheet title={label} layout="fill" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <ItemList
        data={speakers}
        keyExtractor={({id}) => id}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          <Column>
            <SearchField
              label="Search or type a new name"
              autoCapitalize="words"
              value={searchQuery}
              onChange={setSearchQuery}
            />
            {isNewName && (
              <SubmitButton action={creation} variant="secondary" icon={UserPlus} label={`Add “${name}”`} />
            )}
          </Column>
        }
        renderItem={({item}) => (
          <OptionRow
            role="checkbox"
            label={item.name}
            description={item.affiliation}
            isChecked={speakerIds.includes(item.id)}
            onPress={() => onChange(toggleItem(speakerIds, item.id))}
          />
        )}
      />
    </Sheet>
  );
}

export function SpeakersField(props: SpeakersFieldProps) {
  const {program, value, label, error} = props;
  const [isOpen, setIsOpen] = useState(false);
  const names = value?.flatMap(speakerId => program.speakers.find(({id}) => id === speakerId)?.name ?? []);
  return (
    <>
      <PickerControl
        isOptional
        label={label}
        error={error}
        icon={Mic}
        valueText={names?.join(', ') || undefined}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && <SpeakerPickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
