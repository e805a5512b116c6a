import { dehydrate, QueryObserver } from '@tanstack/react-query';
import { forgetCopies } from './forgetChild';
import { createQueryClient } from './queryCache';
import { queryKeys } from './queryKeys';
import { persistOptionsFor } from './savedCache';

jest.mock('./localFiles');

test("a lost child's open thread leaves the saved copy before any refusal comes", async () => {
  const client = createQueryClient();
  const saved = () => JSON.stringify(dehydrate(client, persistOptionsFor({}).dehydrateOptions));
  const queryKey = queryKeys.messages.history('thread');
  client.setQueryData(queryKey, { items: [{ body: 'The rash is worse' }] });
  client.setQueryData(queryKeys.notices, [{ childId: 'sibling' }]);
  const neverAnswers = () => new Promise(() => {});
  const screen = new QueryObserver(client, { queryKey, queryFn: neverAnswers });
  const close = screen.subscribe(() => {});
  expect(saved()).toContain('The rash');

  forgetCopies(client, 'lost-child');
  close();
  expect(saved()).not.toContain('The rash');
  expect(saved()).toContain('sibling');
});
