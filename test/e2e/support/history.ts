import type { Page } from '@playwright/test';

import type { Session } from '@/engine/session/session';

import { createHistory, listStorageEntries } from '../../support/historyBuilders';
import { openWithStorage } from './actions';

/** `sessions` is newest first. */
export async function openHistory(page: Page, sessions: Partial<Session>[]) {
  const entries = Object.fromEntries(listStorageEntries(createHistory(sessions)));
  await openWithStorage(page, entries, '/history');
  return entries;
}

/** The pressable rows that contain `text`. */
export function getRows(page: Page, text: string | RegExp) {
  return page.getByRole('button').filter({ hasText: text });
}
