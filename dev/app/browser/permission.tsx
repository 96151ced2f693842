import { readSwitch, writeSwitch, type Switches } from '../switches';
import { ask, Choice, Prompt } from './Prompt';
import { words } from './words';

type Permission = 'contacts' | 'gallery';

/** Asks until the question is answered, and then keeps to the answer. */
export async function isPermitted(name: Permission): Promise<boolean> {
  if (readSwitch(name) === 'ask') {
    const value = await ask<Switches[Permission]>((answer) => (
      <Prompt title={words().questions[name]} onCancel={() => answer('ask')}>
        <Choice id="allow" main onChoose={() => answer('granted')}>
          {words().allow}
        </Choice>
        <Choice id="deny" onChoose={() => answer('denied')}>
          {words().deny}
        </Choice>
      </Prompt>
    ));
    writeSwitch(name, value);
  }
  return readSwitch(name) === 'granted';
}
