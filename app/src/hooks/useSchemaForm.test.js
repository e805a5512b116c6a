import { act, fireEvent, screen } from '@testing-library/react-native';
import * as z from 'zod';
import { renderScreen } from '../../testing/render';
import { Button } from '../components/common';
import { TextField } from '../components/inputs';
import { unreachable } from '../services/ApiError';
import { useSchemaForm } from './useSchemaForm';

const schema = z.object({ name: z.string(), active: z.boolean() });

// Saves each name in turn, and loses the first reply. Gives what was sent.
async function saveInTurn(saves, names) {
  const send = jest.fn().mockRejectedValueOnce(unreachable());
  await renderScreen(function Form() {
    const defaultValues = { name: 'Kim', active: true };
    const { control, submit } = useSchemaForm({ schema, defaultValues, send, saves });
    return (
      <>
        <TextField control={control} name="name" label="Name" />
        <Button label="Save" onPress={submit} />
      </>
    );
  });
  for (const name of names) {
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), name));
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
    await act(() => jest.advanceTimersByTimeAsync(10));
  }
  return send.mock.calls.map(([body]) => body);
}

test('an edit sends what changed, and takes back a change that may have arrived', async () => {
  expect(await saveInTurn('changes', ['Kym', 'Kim'])).toEqual([{ name: 'Kym' }, { name: 'Kim' }]);
});

test('a corrected retry keeps its clientId, and the next thing added gets another', async () => {
  const [first, retry, next] = await saveInTurn('new', ['Kym', 'Kim', 'Lee']);
  expect(retry).toEqual({ name: 'Kim', active: true, clientId: first.clientId });
  expect(next.clientId).not.toBe(first.clientId);
});
