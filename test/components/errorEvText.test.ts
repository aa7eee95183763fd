import { formatErrorEv } from '@/components/sessions/errorEvText';

test.each([
  [true, 0, '0.0000'],
  [false, 0, '–'],
  [false, 0.25, '0.2500+'],
])(
  'an estimated play with isCorrect %s and errorEv %d gives %s',
  (isCorrect, errorEv, expected) => {
    const cellAttempts = [{ cellKey: 'hard:16:10', isCorrect, evLoss: null }] as const;
    expect(formatErrorEv({ errorEv, cellAttempts })).toBe(expected);
  },
);
