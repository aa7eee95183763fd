import { z } from 'zod/v3';

import { parseRangeText } from '@/engine/holdem/ranges/rangeText';

const entriesSchema = z.array(z.object({ text: z.string() })).default([]);
const fileSchema = z.object({ accepted: entriesSchema, refused: entriesSchema });

export async function answerFile(content: unknown): Promise<unknown[]> {
  const { accepted, refused } = fileSchema.parse(content);
  return [...accepted, ...refused].map(({ text }) => {
    const parsed = parseRangeText(text);
    return parsed.ok ? { hands: parsed.hands } : { error: parsed.message };
  });
}
