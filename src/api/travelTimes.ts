import type { Coordinates } from '../utils/geo/coordinates';
import { requestApi, type ApiReply } from './request';

export type TravelEstimate = ApiReply<'post', '/travel-times'>['items'][number];

const MAX_DESTINATION_COUNT = 25;
/** Rows that mount within this time of each other share a request. */
const BATCH_WINDOW_MS = 50;

interface Batch {
  origin: Coordinates;
  destinations: Coordinates[];
  estimates: Promise<TravelEstimate[]>;
}

let openBatch: Batch | undefined;

function createBatch(origin: Coordinates): Batch {
  const destinations: Coordinates[] = [];
  async function sendBatch() {
    await new Promise((resolve) => setTimeout(resolve, BATCH_WINDOW_MS));
    if (openBatch?.destinations === destinations) openBatch = undefined;
    return (await requestApi('post', '/travel-times', { body: { ...origin, destinations } })).items;
  }
  return { origin, destinations, estimates: sendBatch() };
}

/** Estimates one trip. Concurrent calls are sent together, 25 destinations to a request. */
export async function fetchTravelEstimate(
  roundedOrigin: Coordinates,
  destination: Coordinates,
): Promise<TravelEstimate | null> {
  if (
    openBatch?.origin.lat !== roundedOrigin.lat ||
    openBatch.origin.lng !== roundedOrigin.lng ||
    openBatch.destinations.length === MAX_DESTINATION_COUNT
  ) {
    openBatch = createBatch(roundedOrigin);
  }
  const index = openBatch.destinations.push(destination) - 1;
  return (await openBatch.estimates)[index] ?? null;
}
