import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { buildAccount } from '../../../test/builders';
import {
  buildCandidate,
  buildForwardJob,
  buildQuota,
  POST_LINK,
} from '../../../test/forwardBuilders';
import { pressButton } from '../../../test/interactions';
import { createErrorReply, getRequests, mockApi, networkFailure } from '../../../test/mockApi';
import { renderScreen, type RenderOptions } from '../../../test/render';
import type { ForwardJob } from '../../api/forwards';
import { PasteLinkField } from '../../components/forwards/PasteLinkField';
import { updatePendingForwards } from '../../offline/pendingForwards';
import { ForwardReviewScreen } from './ForwardReviewScreen';

const SAVE_ROUTE = 'POST /forwards/job-1/places';
const user = buildAccount();
const screens = { ForwardReview: ForwardReviewScreen as ComponentType };
const candidates = [
  buildCandidate(0, 'Lello', 0.96),
  buildCandidate(1, 'Conga', 0.4),
  buildCandidate(2, 'Base', 0.399),
];

function mockJob(overrides: Partial<ForwardJob>) {
  const job = buildForwardJob(overrides);
  mockApi({
    'POST /forwards': job,
    'GET /forwards/job-1': job,
    'GET /forwards/quota': buildQuota(1),
  });
}

function renderJob(overrides: Partial<ForwardJob>) {
  mockJob(overrides);
  return renderScreen(screens.ForwardReview, { user, screens, params: { jobId: 'job-1' } });
}

function submitLink(text: string, options: RenderOptions = { user }) {
  const result = renderScreen(PasteLinkField, { screens, ...options });
  fireEvent.changeText(screen.getByLabelText('Paste link'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Find' }));
  return result;
}

const readPendingForwards = () => updatePendingForwards((forwards) => forwards);

describe('a ready job', () => {
  test('leaves only the candidates below 0.4 unchecked', async () => {
    renderJob({ candidates });
    expect(await screen.findByRole('checkbox', { name: /Conga.*40/ })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: /Base.*39/ })).not.toBeChecked();
  });

  test('saves the checked candidates', async () => {
    mockApi({ [SAVE_ROUTE]: { mapId: null, addedCount: 2, duplicateCount: 0 } });
    const { navigate } = renderJob({ candidates });
    fireEvent.press(await screen.findByRole('checkbox', { name: /Conga/ }));
    fireEvent.press(screen.getByRole('checkbox', { name: /Base/ }));
    await pressButton(/^Save/);
    await waitFor(() => expect(navigate).toHaveBeenCalled());
    expect(getRequests(SAVE_ROUTE)[0]?.body).toEqual({
      places: [{ index: 0 }, { index: 2 }],
      destination: { kind: 'saved_places' },
    });
  });

  test('keeps the selection and shows the cause when saving fails', async () => {
    mockApi({ [SAVE_ROUTE]: networkFailure });
    renderJob({ candidates });
    await pressButton('Select all');
    await pressButton(/^Save/);
    expect(await screen.findByText(/can’t reach Fondmap/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Base/ })).toBeChecked();
  });

  test('says how many entries of a list were not sent', async () => {
    renderJob({
      sourceType: 'map_list',
      candidates,
      report: { ...buildForwardJob().report, missingCount: 61 },
    });
    expect(await screen.findByText(/Google didn’t send: .?61/)).toBeOnTheScreen();
  });
});

test('forwards an unreadable post again with a pasted caption', async () => {
  renderJob({ status: 'failed', errorCode: 'unreadable' });
  expect(await screen.findByText('This post can’t be read.')).toBeOnTheScreen();
  await pressButton('Paste the caption');
  fireEvent.changeText(screen.getByLabelText('Caption'), '📍 Lello');
  await pressButton('Find places');
  await waitFor(() =>
    expect(getRequests('POST /forwards')[0]?.body).toEqual({ url: POST_LINK, caption: '📍 Lello' }),
  );
});

describe('a pasted link', () => {
  test('is sent once and then leaves the phone', async () => {
    mockJob({ candidates });
    submitLink(POST_LINK);
    await screen.findByRole('checkbox', { name: /Lello/ });
    expect(getRequests('POST /forwards')).toHaveLength(1);
    expect(await readPendingForwards()).toEqual([]);
  });

  test('waits offline and resumes', async () => {
    mockJob({ candidates });
    const { setOnline } = submitLink(POST_LINK, { user, isOnline: false });
    await screen.findByText('Your link is waiting');
    setOnline(true);
    expect(await screen.findByRole('checkbox', { name: /Lello/ })).toBeOnTheScreen();
  });

  test('stays stored while the server fails', async () => {
    mockApi({ 'POST /forwards': createErrorReply(503, 'database_unavailable') });
    submitLink(POST_LINK);
    await screen.findByText('Your link is waiting');
    expect(await readPendingForwards()).toMatchObject([{ text: POST_LINK }]);
  });

  test('is kept for a guest and not sent', async () => {
    submitLink(POST_LINK, {});
    await screen.findByText('Sign in to find the places');
    expect(await readPendingForwards()).toMatchObject([{ text: POST_LINK, accountId: null }]);
    expect(getRequests('POST /forwards')).toEqual([]);
  });

  test('opens the store when the quota is used', async () => {
    mockApi({
      'POST /forwards': createErrorReply(402, 'quota_exhausted'),
      'GET /forwards/quota': buildQuota(3),
    });
    const { navigate } = submitLink(POST_LINK);
    await waitFor(() => expect(navigate.mock.calls).toEqual([['Store', undefined]]));
  });

  test('leaves the phone once the user has seen that it is unsupported', async () => {
    mockApi({ 'POST /forwards': createErrorReply(422, 'unsupported_link') });
    submitLink('https://example.com/cafes');
    await screen.findByText(/Fondmap reads posts from/);
    await pressButton('Back');
    await waitFor(async () => expect(await readPendingForwards()).toEqual([]));
  });

  test('opens its map when it is a Fondmap link', async () => {
    const { navigate } = submitLink('fondmap://m/Ab12');
    await waitFor(() => expect(navigate).toHaveBeenCalledWith('MapDetail', { shareToken: 'Ab12' }));
  });

  test('stays in the field when it is not a link', async () => {
    submitLink('best cafes');
    expect(await screen.findByText(/no link in that text/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Paste link')).toHaveDisplayValue('best cafes');
  });
});

test('sends the links of an earlier run and drops those of another account', async () => {
  mockJob({ candidates });
  const createdAt = '2027-01-10T10:00:00Z';
  await updatePendingForwards(() => [
    { id: 'a', text: 'geo:1,1', accountId: 'another-account', createdAt },
    { id: 'b', text: 'geo:2,2', accountId: null, createdAt },
    { id: 'c', text: 'geo:3,3', accountId: user.id, createdAt },
  ]);
  renderScreen(PasteLinkField, { user });
  await waitFor(async () => expect(await readPendingForwards()).toEqual([]));
  expect(getRequests('POST /forwards').map((request) => request.body)).toEqual([
    { url: 'geo:2,2' },
    { url: 'geo:3,3' },
  ]);
});

test('a guest’s link that is still waiting belongs to the first account that signs in', async () => {
  await updatePendingForwards(() => [
    { id: 'a', text: POST_LINK, accountId: null, createdAt: '2027-01-10T10:00:00Z' },
  ]);

  renderScreen(PasteLinkField, { user, isOnline: false });

  await waitFor(async () =>
    expect(await readPendingForwards()).toMatchObject([{ accountId: user.id }]),
  );
});
