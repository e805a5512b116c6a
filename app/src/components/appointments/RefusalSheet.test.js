import { screen } from '@testing-library/react-native';
import { personWithRole, renderScreen } from '../../../testing/render';
import { RefusalSheet } from './RefusalSheet';

const phone = '+12125550100;ext=12';

test.each([phone, '+1 212 555 0100 ext. 12'])('%s is shown only as a link', async written => {
  const refusal = { code: 'staff_only', message: `Please call ${written}.` };
  await renderScreen(() => <RefusalSheet appointment={{ clinic: { phone } }} refusal={refusal} />, {
    user: personWithRole('guardian'),
  });
  expect(await screen.findByText('Please call the clinic.')).toBeTruthy();
  expect(await screen.findByText('+1 212 555 0100 ext. 12')).toBeTruthy();
});
