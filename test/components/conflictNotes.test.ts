import { listConflictNotes } from '@/components/settings/transferText';

test('an import with no conflict has no note', () => {
  expect(listConflictNotes({ conflictNames: [] })).toEqual([]);
});

test('five conflicts are named and the rest are counted', () => {
  const [note] = listConflictNotes({ conflictNames: [...'ABCDEFG'] });
  expect(note).toContain('A; B; C; D; E and 2 more.');
});
