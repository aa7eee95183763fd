import { z } from 'zod/v3';

import type { SuitedCard } from '@/engine/cards/card';
import { parseCardText } from '@/engine/cards/cardText';
import { DECK_VARIANTS } from '@/engine/cards/deck';
import { listOfferedMethods } from '@/engine/holdem/methods';
import { findInputProblems } from '@/engine/holdem/validation';
import { systemClock } from '@/services/clock';
import { createEquityEvaluator } from '@/services/equityEvaluator';

const cardsSchema = z.string().transform((text, context): SuitedCard[] => {
  const parsed = parseCardText(text);
  if (parsed.ok) return parsed.cards;
  context.addIssue({ code: 'custom', message: parsed.message });
  return z.NEVER;
});

const caseSchema = z.object({
  seats: z.array(
    z.object({
      cards: cardsSchema.nullable().default(null),
      range: z.array(z.string()).default([]),
    }),
  ),
  board: cardsSchema.default(''),
  dead: cardsSchema.default(''),
  variant: z.enum(DECK_VARIANTS).default('std52'),
});

const fileSchema = z.object({
  cases: z.array(z.unknown()).default([]),
  impossible: z.array(z.unknown()).default([]),
});

async function answerCase(content: unknown): Promise<unknown> {
  const parsed = caseSchema.safeParse(content);
  if (!parsed.success) return { error: parsed.error.issues[0].message };
  const input = parsed.data;
  const [problem] = findInputProblems(input);
  if (problem) return { error: problem.message };

  const method = listOfferedMethods(input).at(-1);
  const { result } = await createEquityEvaluator(systemClock).evaluateEquity(input, { method });
  return {
    win: result.perSeat.map((seat) => seat.win),
    tie: result.perSeat.map((seat) => seat.tie),
    equity: result.perSeat.map((seat) => seat.equity),
    iterations: result.iterations,
    exact: result.exact,
  };
}

export async function answerFile(content: unknown): Promise<unknown[]> {
  const { cases, impossible } = fileSchema.parse(content);
  const answers: unknown[] = [];
  for (const caseContent of [...cases, ...impossible]) answers.push(await answerCase(caseContent));
  return answers;
}
