import { useRef } from 'react';
import { changedFields } from '../utils/changedFields';
import { isUnanswered } from '../utils/errors';
import { newId } from '../utils/newId';

// Makes a form's save safe to repeat. `unanswered()` gives the values of its tries that got no
// reply, and so may or may not have arrived.
// - `saves: 'new'` adds one `clientId` for all tries, by which the server corrects what it has.
// - `saves: 'changes'` sends only the fields that were edited, so another device's change stands.
// - `recover(values, unanswered)` runs when a retry is refused, perhaps because an earlier try
//   worked. What it resolves to is the result; if it fails, the refusal stands.
export function useSaveAttempts({ send, saves, recover }) {
  const tries = useRef({ unanswered: [] });

  function bodyOf(values, original) {
    if (saves === 'new') return { ...values, clientId: (tries.current.clientId ??= newId()) };
    return saves === 'changes' ? changedFields(original, values, tries.current.unanswered) : values;
  }

  async function sendOrRecover(values, original) {
    const { unanswered } = tries.current;
    try {
      return await send(bodyOf(values, original));
    } catch (error) {
      if (isUnanswered(error)) unanswered.push(values);
      if (isUnanswered(error) || !recover || unanswered.length === 0) throw error;
      return recover(values, unanswered).catch(failure => {
        if (!isUnanswered(failure)) throw error;
        unanswered.push(values);
        throw failure;
      });
    }
  }

  return {
    unanswered: () => tries.current.unanswered,
    async save(values, original) {
      const result = await sendOrRecover(values, original);
      tries.current = { unanswered: [] };
      return result;
    },
  };
}
