import { fireEvent, screen } from '@testing-library/react-native';

import { buildMapDetail } from '../../../test/builders';
import { TEST_API_URL } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/render';
import { SharePublicMapButton } from './SharePublicMapButton';

test('a guest shares the web page of a public map', async () => {
  const map = buildMapDetail({ id: 'map-1', visibility: 'public' });
  const { services } = renderWithProviders(<SharePublicMapButton map={map} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Share map' }));

  expect(services.shareLink).toHaveBeenCalledWith({
    title: map.title,
    url: `${TEST_API_URL}/maps/map-1/page`,
  });
});
