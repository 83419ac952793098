import { httpClient } from './client';
import type { Account } from './types';

export async function fetchAccount(): Promise<Account> {
  return (await httpClient.get<Account>('/me')).data;
}
