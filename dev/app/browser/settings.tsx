import { readSwitch, SWITCHES, switchKey, type SwitchName } from '../switches';
import { destroyKey } from './biometrics';
import { ask, Choice, Prompt } from './Prompt';
import { words } from './words';

function SwitchRow({ name }: { name: SwitchName }) {
  function change(value: string) {
    localStorage.setItem(switchKey(name), value);
    if (name === 'biometrics') destroyKey();
  }

  return (
    <label>
      {words().switches[name]}
      <select
        data-testid={`stand-in-${name}`}
        defaultValue={readSwitch(name)}
        onChange={(event) => change(event.target.value)}
      >
        {SWITCHES[name].map((value) => (
          <option key={value} value={value}>
            {words().values[value]}
          </option>
        ))}
      </select>
    </label>
  );
}

export function openSettings(): void {
  void ask<void>((close) => (
    <Prompt title={words().settings} onCancel={close}>
      <SwitchRow name="biometrics" />
      <SwitchRow name="contacts" />
      <SwitchRow name="gallery" />
      <SwitchRow name="push" />
      <p>{words().browserSettings}</p>
      <Choice id="close" main onChoose={close}>
        {words().close}
      </Choice>
    </Prompt>
  ));
}
