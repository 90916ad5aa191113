import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {PREVIEW_SETTINGS, type PreviewSettingName} from '../../shared/previewSettings';
import {usePreviewSetting, writePreviewSetting} from '../services/previewSetting';
import {devClient} from './devClient';

export function PanelSection({title, children}: {title: string; children: ReactNode}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface OptionGroupProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function OptionGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>) {
  return (
    <div className="options" role="group" aria-label={label}>
      <span>{label}</span>
      {options.map(option => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {option}
        </button>
      ))}
    </div>
  );
}

export function SettingOptions({name, label}: {name: PreviewSettingName; label: string}) {
  const value = usePreviewSetting(name);
  return (
    <OptionGroup
      label={label}
      options={PREVIEW_SETTINGS[name]}
      value={value}
      onChange={newValue => writePreviewSetting(name, newValue)}
    />
  );
}

interface BehaviorOptionsProps {
  label: string;
  options: readonly string[];
  /** A dev route that sets the posted fields of a fake, and answers with all of them. */
  path: string;
  fieldName: string;
}

export function BehaviorOptions({path, fieldName, ...groupProps}: BehaviorOptionsProps) {
  const [behavior, setBehavior] = useState<Record<string, string>>({});
  const updateBehavior = useCallback(
    (changes: typeof behavior) => devClient.post<typeof behavior>(path, changes).then(setBehavior),
    [path],
  );
  useEffect(() => {
    updateBehavior({});
  }, [updateBehavior]);
  return (
    <OptionGroup
      {...groupProps}
      value={behavior[fieldName] ?? ''}
      onChange={value => updateBehavior({[fieldName]: value})}
    />
  );
}
