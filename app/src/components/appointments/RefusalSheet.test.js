import { screen } from '@testing-library/react-native';
import { msg } from '../../../../rules/text.js';
import { personWithRole, renderScreen } from '../../../testing/render';
import { RefusalSheet } from './RefusalSheet';

const phone = '+12125550100;ext=12';

const SENTENCE = 'Only clinic staff can cancel a visit once your child is in line.';

test.each([msg(SENTENCE), SENTENCE])("%j is shown with the clinic's number", async message => {
  const refusal = { code: 'staff_only', message };
  await renderScreen(() => <RefusalSheet appointment={{ clinic: { phone } }} refusal={refusal} />, {
    user: personWithRole('guardian'),
  });
  expect(await screen.findByText(SENTENCE)).toBeTruthy();
  expect(await screen.findByText('+1 212 555 0100 ext. 12')).toBeTruthy();
});
