import {useState, type ReactNode} from 'react';
import {
  formatSettingCookie,
  PREVIEW_SETTINGS,
  readPreviewSetting,
  type PreviewSettingName,
} from '../../shared/previewSettings';
import {getAppWindow} from './appFrame';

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
  const [value, setValue] = useState<string>(() => readPreviewSetting(document.cookie, name));
  const changeSetting = (newValue: string) => {
    document.cookie = `${formatSettingCookie(name, newValue)}; path=/`;
    setValue(newValue);
    getAppWindow()?.dispatchEvent(new Event('previewsettingchange'));
  };
  return (
    <OptionGroup label={label} options={PREVIEW_SETTINGS[name]} value={value} onChange={changeSetting} />
  );
}
