import { fireEvent, screen } from '@testing-library/react-native';

import { buildAccount } from '../../../test/builders';
import { buildQuota } from '../../../test/forwardBuilders';
import { mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { StoreRow } from './StoreRow';

beforeEach(() => mockApi({ 'GET /forwards/quota': buildQuota(0, 7) }));

test('the Profile row shows the pack balance and opens the store sheet', async () => {
  const { navigate } = renderScreen(StoreRow, { user: buildAccount() });

  fireEvent.press(await screen.findByText('7'));

  expect(navigate).toHaveBeenCalledWith('Store', undefined);
});
