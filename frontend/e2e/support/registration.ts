import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import { API_URL } from './addresses';

export const PASSWORD = 'correct horse';

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** Registers through the API, and returns the address. */
export async function registerUser(request: APIRequestContext): Promise<string> {
  const email = createEmail();
  await request.post(`${API_URL}/auth/register`, {
    data: { email, password: PASSWORD, timezone: 'UTC' },
    failOnStatusCode: true,
  });
  await readEmailedCode(request, email, 'verify your email');
  return email;
}

/** Waits for the worker to send an email that contains `purpose`, and returns its code. */
export async function readEmailedCode(
  request: APIRequestContext,
  recipient: string,
  purpose: string,
): Promise<string> {
  const readBody = async () =>
    (await request.get(`${API_URL}/dev/last-email`, { params: { recipient } })).text();
  await expect.poll(readBody).toContain(purpose);
  return /\d{8}/.exec(await readBody())![0];
}
