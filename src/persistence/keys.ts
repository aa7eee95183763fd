const DOCUMENT_KEYS = ['presets', 'settings', 'activeSessionId', 'ranges'] as const;
export type DocumentKey = (typeof DOCUMENT_KEYS)[number];

export const SESSION_KEY_PREFIX = 'sessions/';

export function getSessionKey(sessionId: string): string {
  return SESSION_KEY_PREFIX + sessionId;
}

/** Slot 1 is the document's own key. Later slots are used only after an unreadable one. */
export function getSlotKey(documentKey: DocumentKey, slotNumber: number): string {
  return slotNumber === 1 ? documentKey : `${documentKey}/${slotNumber}`;
}

/** On web, other pages of the same origin share the storage. */
export function isAppKey(key: string): boolean {
  const baseKey = key.replace(/\/\d+$/, '');
  return key.startsWith(SESSION_KEY_PREFIX) || DOCUMENT_KEYS.some((appKey) => appKey === baseKey);
}
