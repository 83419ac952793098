import { screen, waitFor } from '@testing-library/react-native';

import { createFakeLocation } from '../../../test/fakeServices';
import { getRequests, mockApi } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/render';
import { TravelTime } from './TravelTime';

const ROUTE = 'POST /travel-times';
const PLACE = { lat: 41.15, lng: -8.611 };

function mockEstimates() {
  mockApi({
    [ROUTE]: ({ body }) => ({
      items: body.destinations.map(() => ({
        distanceMeters: 330,
        mode: 'walking',
        durationSeconds: 240,
      })),
    }),
  });
}

function renderWithLocation(element) {
  return renderWithProviders(element, { services: { location: createFakeLocation('granted') } });
}

afterEach(() => jest.restoreAllMocks());

test('shows the approximate time', async () => {
  mockEstimates();
  renderWithLocation(<TravelTime place={PLACE} />);
  expect(await screen.findByLabelText('~4 min on foot')).toBeOnTheScreen();
});

test('sends 25 destinations to a request, from a position of 3 decimals', async () => {
  mockEstimates();
  const places = Array.from({ length: 30 }, (_, index) => ({ ...PLACE, lng: -8.6 + index / 1000 }));
  renderWithLocation(
    <>
      {places.map((place) => (
        <TravelTime key={place.lng} place={place} />
      ))}
    </>,
  );
  await waitFor(() => expect(screen.getAllByText('~4 min')).toHaveLength(30));
  expect(
    getRequests(ROUTE).map(({ body }) => [body.lat, body.lng, body.destinations.length]),
  ).toEqual([
    [41.147, -8.611, 25],
    [41.147, -8.611, 5],
  ]);
});

test.each([
  { minutes: 9, expectedRequestCount: 1 },
  { minutes: 11, expectedRequestCount: 2 },
])(
  'after $minutes minutes a second view makes it $expectedRequestCount requests',
  async ({ minutes, expectedRequestCount }) => {
    mockEstimates();
    const { queryClient } = renderWithLocation(<TravelTime key="first" place={PLACE} />);
    await screen.findByText('~4 min');
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + minutes * 60_000);
    screen.rerender(<TravelTime key="second" place={PLACE} />);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(getRequests(ROUTE)).toHaveLength(expectedRequestCount);
  },
);

test('shows the straight-line distance when the request fails', async () => {
  const { queryClient } = renderWithLocation(<TravelTime place={PLACE} />);
  await waitFor(() => expect(getRequests(ROUTE)).toHaveLength(1));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.getByText('330 m')).toBeOnTheScreen();
});

test('shows only the distance beyond 500 km, without a request', async () => {
  const { queryClient } = renderWithLocation(<TravelTime place={{ lat: 51.147, lng: -8.611 }} />);
  expect(await screen.findByText('1,112 km')).toBeOnTheScreen();
  expect(queryClient.isFetching()).toBe(0);
});
