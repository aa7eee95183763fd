import { readFileSync } from 'node:fs';

import { answerFile as answerBlackjackFile } from './blackjack';
import { answerFile as answerChartFile } from './chart';
import { answerFile as answerHoldemFile } from './holdem';
import { answerFile as answerRangeFile } from './range';

const HANDLERS = new Map<string, (content: unknown) => Promise<unknown[]>>([
  ['blackjack', answerBlackjackFile],
  ['chart', answerChartFile],
  ['holdem', answerHoldemFile],
  ['range', answerRangeFile],
]);

async function printAnswers([kind, filePath]: readonly string[]): Promise<void> {
  const answerFile = HANDLERS.get(kind);
  if (!answerFile || !filePath) {
    throw new Error(`Usage: npm run -s answer -- <${[...HANDLERS.keys()].join('|')}> FILE`);
  }
  const content: unknown = JSON.parse(readFileSync(filePath, 'utf8'));
  console.log(JSON.stringify(await answerFile(content)));
}

printAnswers(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
