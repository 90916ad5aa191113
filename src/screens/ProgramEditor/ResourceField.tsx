import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../components/Button';
import type {FieldProps} from '../../components/form/FieldFrame';
import {SelectField} from '../../components/form/SelectField';
import {Column, Row} from '../../components/Layout';
import {sizes} from '../../constants/theme';

interface ResourceFieldProps extends FieldProps<string | null> {
  resources: readonly {id: string; name: string}[];
  renderCreationSheet(props: {onSaved(resource: {id: string}): void; onClose(): void}): ReactNode;
}

/** Chooses a room or a track, or creates one without leaving the form. */
export function ResourceField({resources, renderCreationSheet, ...field}: ResourceFieldProps) {
  const [isCreating, setIsCreating] = useState(false);
  const noun = field.label.toLowerCase();
  const options = [
    {value: null, label: `No ${noun}`},
    ...resources.map(({id, name}) => ({value: id, label: name})),
  ];
  return (
    <Row align="flex-end" gap="xs">
      <Column grow>
        <SelectField<string | null> {...field} options={options} />
      </Column>
      <Column justify="center" style={styles.buttonFrame}>
        <IconButton icon={Plus} label={`New ${noun}`} onPress={() => setIsCreating(true)} />
      </Column>
      {isCreating &&
        renderCreationSheet({onSaved: ({id}) => field.onChange(id), onClose: () => setIsCreating(false)})}
    </Row>
  );
}

const styles = StyleSheet.create({buttonFrame: {height: sizes.control}});
