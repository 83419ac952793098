import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { ApiClient } from './apiClient';
import { getStack, type Stack } from './stack';

export interface TestUser {
  id: string;
  email: string;
  token: string;
  /** A client that sends this user's token. */
  api: ApiClient;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

type ServerUrls = Pick<Stack, 'apiUrl' | 'mailUrl'>;

export function generateEmail(): string {
  return `user-${randomUUID()}@example.com`;
}

/** The messages sent to `email`, newest first. */
export function listMessages(email: string, urls: ServerUrls = getStack()): Promise<MailMessage[]> {
  const mailSink = new ApiClient({ apiUrl: urls.mailUrl });
  return mailSink.get(`/messages?to=${encodeURIComponent(email)}`);
}

/** Waits until `email` has more than `knownMessageCount` messages, and returns the newest code. */
export async function waitForSignInCode(
  email: string,
  knownMessageCount = 0,
  urls: ServerUrls = getStack(),
): Promise<string> {
  await expect
    .poll(async () => (await listMessages(email, urls)).length, { message: `messages to ${email}` })
    .toBeGreaterThan(knownMessageCount);
  const [message] = await listMessages(email, urls);
  const code = message?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`the newest message to ${email} has no six-digit code`);
  return code;
}

/** Signs in with a mailed code. The default `email` is new, so it creates an empty account. */
export async function signInUser(
  email = generateEmail(),
  urls: ServerUrls = getStack(),
): Promise<TestUser> {
  const { apiUrl } = urls;
  const guest = new ApiClient({ apiUrl });
  const knownMessageCount = (await listMessages(email, urls)).length;
  await guest.post('/auth/codes', { email });
  const code = await waitForSignInCode(email, knownMessageCount, urls);
  const { token, user } = await guest.post<{ token: string; user: { id: string } }>(
    '/auth/sessions',
    { email, code },
  );
  return { id: user.id, email, token, api: new ApiClient({ apiUrl, token }) };
}
