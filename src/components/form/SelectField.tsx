import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {matchesSearchTerms, normalizeSearchText, splitSearchTerms} from '../../../domain/text';
import {SCREEN_GUTTER} from '../../constants/theme';
import {AppText} from '../AppText';
import {ItemList} from '../ItemList';
import {Sheet} from '../Sheet';
import {OptionRow, type ChoiceOption} from './ChoiceFields';
import type {FieldProps} from './FieldFrame';
import {PickerControl, type PickerAppearance} from './PickerControl';
import {SearchField} from './TextField';

const MAX_UNSEARCHABLE_OPTIONS = 10;

interface OptionSheetProps<Value> {
  title: string;
  options: readonly ChoiceOption<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange(value: NoInfer<Value>): void;
  onClose(): void;
}

/** Chooses one option; a long list gets a search field. */
export function OptionSheet<Value>({title, options, value, onChange, onClose}: OptionSheetProps<Value>) {
  const [query, setQuery] = useState('');
  const chooseOption = (option: ChoiceOption<Value>) => {
    onClose();
    onChange(option.value);
  };
  const renderOption = (option: ChoiceOption<Value>) => (
    <OptionRow
      key={String(option.value)}
      role="radio"
      label={option.label}
      description={option.description}
      isChecked={option.value === value}
      onPress={() => chooseOption(option)}
    />
  );
  if (options.length <= MAX_UNSEARCHABLE_OPTIONS) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View>{options.map(renderOption)}</View>
      </Sheet>
    );
  }
  const terms = splitSearchTerms(query);
  return (
    <Sheet title={title} layout="fill" onClose={onClose}>
      <View style={styles.search}>
        <SearchField label="Search" value={query} onChange={setQuery} />
      </View>
      <ItemList
        data={options.filter(({label, description = ''}) =>
          matchesSearchTerms(normalizeSearchText(`${label} ${description}`), terms),
        )}
        renderItem={({item}) => renderOption(item)}
        ItemSeparatorComponent={null}
        ListEmptyComponent={<AppText color="textMuted">Nothing matches “{query}”.</AppText>}
      />
    </Sheet>
  );
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...controlProps
}: FieldProps<NoInfer<Value>> & PickerAppearance & {options: readonly ChoiceOption<Value>[]}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerControl
        {...controlProps}
        valueText={options.find(option => option.value === value)?.label}
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={controlProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({search: {paddingHorizontal: SCREEN_GUTTER}});
