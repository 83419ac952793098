import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { ApiClient } from './apiClient';
import { getStack } from './stack';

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

export function generateEmail(): string {
  return `user-${randomUUID()}@example.com`;
}

/** The messages sent to `email`, newest first. */
export function listMessages(email: string): Promise<MailMessage[]> {
  const mailSink = new ApiClient({ apiUrl: getStack().mailUrl });
  return mailSink.get(`/messages?to=${encodeURIComponent(email)}`);
}

/** Waits until `email` has more than `knownMessageCount` messages, and returns the newest code. */
export async function waitForSignInCode(email: string, knownMessageCount = 0): Promise<string> {
  await expect
    .poll(async () => (await listMessages(email)).length, { message: `messages to ${email}` })
    .toBeGreaterThan(knownMessageCount);
  const [message] = await listMessages(email);
  const code = message?.text.match(/\b\d{6}\b/)?.[0];
  if (!code) throw new Error(`the newest message to ${email} has no six-digit code`);
  return code;
}

/** Signs in with a mailed code. The default `email` is new, so it creates an empty account. */
export async function signInUser(email = generateEmail()): Promise<TestUser> {
  const { apiUrl } = getStack();
  const guest = new ApiClient({ apiUrl });
  const knownMessageCount = (await listMessages(email)).length;
  await guest.post('/auth/codes', { email });
  const code = await waitForSignInCode(email, knownMessageCount);
  const { token, user } = await guest.post<{ token: string; user: { id: string } }>(
    '/auth/sessions',
    { email, code },
  );
  return { id: user.id, email, token, api: new ApiClient({ apiUrl, token }) };
}
