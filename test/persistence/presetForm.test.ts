import { SIX_DECK_PRESET } from '@/engine/presets/preset';
import {
  createCopyName,
  createPresetForm,
  parsePresetForm,
  type PresetForm,
} from '@/persistence/presetForm';

function parseChangedForm(changes: Partial<PresetForm>) {
  return parsePresetForm({ ...createPresetForm(SIX_DECK_PRESET), ...changes });
}

test.each([
  ['decks', ' 6 ', 6],
  ['decks', '2 Decks', 2],
  ['decks', '８', 8],
  ['penetration', '75%', 75],
  ['penetration', '75,5', 75.5],
  ['penetration', ' 82.5 % ', 82.5],
  ['name', '  My   rules ', 'My rules'],
  ['name', '🂡'.repeat(40), '🂡'.repeat(40)],
])('reads %s "%s"', (field, text, expected) => {
  expect(parseChangedForm({ [field]: text }).preset).toHaveProperty(field, expected);
});

test.each([
  ['decks', '9', '1–8 decks'],
  ['decks', '0', '1–8 decks'],
  ['decks', '2.5', '1–8 decks'],
  ['decks', '', '1–8 decks'],
  ['decks', '0x2', '1–8 decks'],
  ['penetration', '49.9', '50–95%'],
  ['penetration', '96', '50–95%'],
  ['penetration', '7 5', '50–95%'],
  ['name', '   ', '1–40 characters'],
  ['name', 'x'.repeat(41), '1–40 characters'],
])('refuses %s "%s"', (field, text, message) => {
  expect(parseChangedForm({ [field]: text })).toEqual({
    preset: null,
    errors: { [field]: message },
  });
});

test("a Hold'em preset ignores its hidden blackjack fields", () => {
  const { preset } = parseChangedForm({ game: 'holdem', decks: '9', variant: 'spanish48' });
  expect(preset).toMatchObject({ game: 'holdem', decks: 1, variant: 'spanish48' });
});

test('the name of a copy stays within the limit', () => {
  expect(createCopyName('x'.repeat(40))).toBe(`${'x'.repeat(35)} copy`);
});
