import { UNSENT } from '../personalStore';
import { changeDraft, readDrafts } from './drafts';

function storeOf(saved) {
  const items = new Map(Object.entries(saved).map(([key, value]) => [UNSENT + key, value]));
  return {
    keys: async prefix => [...items.keys()].filter(key => key.startsWith(prefix)),
    getItem: async key => items.get(key),
    setItem: async (key, value) => items.set(key, value),
  };
}

test('the drafts of 1.0.0 and 2.0.0 open whole, beside one with several files', async () => {
  const [arm, leg] = ['arm', 'leg'].map(keptAs => ({ keptAs, mime: 'image/jpeg', secret: 'ab' }));
  const store = storeOf({
    'draft:mia:lee': 'Only words',
    'draft:leo:lee': 'With a photo',
    'draft-file:leo:lee': JSON.stringify(arm),
  });
  changeDraft(store, 'ava:lee', { files: [arm, leg] });
  expect(await readDrafts(store)).toEqual({
    'mia:lee': { text: 'Only words', files: [] },
    'leo:lee': { text: 'With a photo', files: [arm] },
    'ava:lee': { text: '', files: [arm, leg] },
  });
});
