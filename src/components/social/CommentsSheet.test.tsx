import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../../test/builders';
import { getRequests, mockApi } from '../../../test/mockApi';
import { renderScreen } from '../../../test/render';
import { buildComment, buildPage, buildPlaceDetail } from '../../../test/socialBuilders';
import { PlaceSocialTiles } from './PlaceSocialTiles';

const POST_ROUTE = 'POST /places/place-1/comments';
const member = buildAccount({ termsAcceptedAt: '2026-05-01T09:00:00Z' });
const pendingReply = () => new Promise(() => {});

async function renderComments(comments, options = { user: member }) {
  mockApi({ 'GET /places/place-1/comments': buildPage(comments) });
  const result = renderScreen(() => <PlaceSocialTiles place={buildPlaceDetail()} />, {
    params: { section: 'comments' },
    ...options,
  });
  await screen.findByText(comments[0]?.text ?? 'No comments yet');
  return result;
}

function postComment(text) {
  fireEvent.changeText(screen.getByLabelText('Your comment'), text);
  fireEvent.press(screen.getByLabelText('Post'));
}

test('a guest reads the comments and is offered sign-in', async () => {
  const { navigate } = await renderComments([buildComment()], {});
  fireEvent.press(screen.getByText('Sign in to comment'));
  expect(navigate).toHaveBeenCalledWith('SignIn', undefined);
});

test('a comment shows first in the list before the server replies', async () => {
  mockApi({ [POST_ROUTE]: pendingReply });
  await renderComments([buildComment()]);
  postComment('Lovely');
  await screen.findByText('Posting…');
  expect(screen.getAllByTestId('comment')[0]).toHaveTextContent(/Lovely/);
});

test('a reply to a reply shows at the end of its thread and names that reply', async () => {
  mockApi({ [POST_ROUTE]: pendingReply });
  await renderComments([
    buildComment(),
    buildComment({ id: 'reply-1', parentId: 'comment-1', text: 'Yes' }),
    buildComment({ id: 'comment-2', text: 'Older' }),
  ]);
  fireEvent.press(screen.getAllByText('Reply')[1]);
  postComment('Thanks');
  await screen.findByText('Posting…');
  expect(screen.getAllByTestId('comment')[2]).toHaveTextContent(/Thanks/);
  expect(getRequests(POST_ROUTE)[0].body.parentId).toBe('reply-1');
});

test('a failed comment leaves the list and returns to the field', async () => {
  await renderComments([]);
  postComment('Lovely');
  await screen.findByText(/Your comment wasn’t posted/);
  await screen.findByText('No comments yet');
  expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('Lovely');
});

test('a retry repeats the id, so that the server stores one comment', async () => {
  await renderComments([]);
  postComment('Lovely');
  await screen.findByText(/Your comment wasn’t posted/);
  fireEvent.press(screen.getByLabelText('Post'));
  await waitFor(() => expect(getRequests(POST_ROUTE)).toHaveLength(2));
  const [firstRequest, retryRequest] = getRequests(POST_ROUTE);
  expect(retryRequest.body.id).toBe(firstRequest.body.id);
});

test('closing the sheet keeps the draft', async () => {
  await renderComments([]);
  fireEvent.changeText(screen.getByLabelText('Your comment'), 'Half a thought');
  fireEvent.press(screen.getByLabelText('Close'));
  fireEvent.press(screen.getByLabelText('Comment, 0 comments'));
  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('a comment past the limit is refused with the limit', async () => {
  await renderComments([]);
  fireEvent.changeText(screen.getByLabelText('Your comment'), 'a'.repeat(501));
  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Post')).toBeDisabled();
});

test('declining the terms posts nothing', async () => {
  await renderComments([], { user: buildAccount() });
  postComment('Lovely');
  fireEvent.press(await screen.findByText('Cancel'));
  expect(await screen.findByDisplayValue('Lovely')).toBeOnTheScreen();
  expect(getRequests(POST_ROUTE)).toEqual([]);
});

test('a deletion hides the comment and its replies before the server replies', async () => {
  mockApi({ 'DELETE /comments/comment-1': pendingReply });
  await renderComments([
    buildComment({ canDelete: true }),
    buildComment({ id: 'reply-1', parentId: 'comment-1', text: 'Yes' }),
  ]);
  fireEvent.press(screen.getAllByLabelText('More about this comment')[0]);
  fireEvent.press(await screen.findByText('Delete comment'));
  fireEvent.press(await screen.findByText('Delete'));
  expect(await screen.findByText('No comments yet')).toBeOnTheScreen();
});

test('a failed deletion restores the comment with a message', async () => {
  await renderComments([buildComment({ canDelete: true })]);
  fireEvent.press(screen.getByLabelText('More about this comment'));
  fireEvent.press(await screen.findByText('Delete comment'));
  fireEvent.press(await screen.findByText('Delete'));
  await screen.findByText(/The comment wasn’t deleted/);
  expect(await screen.findByText('Is it open on Sundays?')).toBeOnTheScreen();
});
