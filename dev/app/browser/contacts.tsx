import type { ContactPick } from '@kinkeli/mobile/src/services/device';
import { ADDRESS_BOOK } from '../addressBook';
import { isPermitted } from './permission';
import { ask, Choice, Prompt } from './Prompt';
import { words } from './words';

export async function pickContact(): Promise<ContactPick> {
  if (!(await isPermitted('contacts'))) return { outcome: 'denied' };

  return ask<ContactPick>((answer) => {
    const cancel = () => answer({ outcome: 'cancelled' });
    return (
      <Prompt title={words().chooseContact} onCancel={cancel}>
        {Object.entries(ADDRESS_BOOK).map(([key, contact]) => (
          <Choice key={key} id={`contact-${key}`} onChoose={() => answer({ outcome: 'picked', ...contact })}>
            {contact.name}
            <small>{contact.numbers.join(' · ') || words().noNumber}</small>
          </Choice>
        ))}
        <Choice id="cancel" main onChoose={cancel}>
          {words().cancel}
        </Choice>
      </Prompt>
    );
  });
}
