import type { SurrenderRule } from '@/engine/blackjack/rules';
import { createBlackjackServices } from '@/services/blackjackServices';

import { answerFile, type ChartAnswer } from '../../../dev/answer/chart';
import reference from '../../fixtures/basic-strategy.json';
import houseEdges from '../../fixtures/composition-house-edges.json';
import { createSteppingClock } from '../../standIns/steppingClock';

const DERIVATION_TIMEOUT_MS = 600_000;

describe('strategy chart', () => {
  let answers: ChartAnswer[];

  beforeAll(async () => {
    answers = await answerFile(reference);
  }, DERIVATION_TIMEOUT_MS);

  test.each(reference.charts.map((chart, index) => ({ ...chart, index })))(
    'matches every cell for $decks x $variant, h17 $h17, das $das, surrender $surrender',
    ({ hard, soft, pairs, index }) => {
      expect(answers[index]).toEqual({ hard, soft, pairs });
    },
  );
});

describe('house edge', () => {
  const { strategyProvider } = createBlackjackServices(createSteppingClock(0));

  test.each(houseEdges.rows)(
    'is $oraclePct percent for $decks decks, h17 $h17, das $das, surrender $surrender, payout $bjPayout',
    async ({ oraclePct, surrender, ...row }) => {
      const rules = { ...row, variant: 'std52', surrender: surrender as SurrenderRule } as const;

      expect(100 * (await strategyProvider.loadHouseEdge(rules))).toBeCloseTo(oraclePct, 5);
    },
  );
});
