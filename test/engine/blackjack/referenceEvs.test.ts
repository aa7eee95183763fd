import { answerFile } from '../../../dev/answer/blackjack';
import reference from '../../fixtures/blackjack-ev.json';
import published from '../../fixtures/published-hand-evs.json';
import { createInput, getExactEvaluation } from './support/inputs';

function matchFigure(expected: number | null) {
  return expected === null ? null : expect.closeTo(expected, 10);
}

test.each(reference.cases)(
  "$player v $up on a $shoe shoe matches Farmer's analyser (case $#)",
  async (referenceCase) => {
    const [actual] = await answerFile({ cases: [referenceCase] });

    const dealerEntries = Object.entries(referenceCase.dealer);
    expect(actual).toEqual({
      stand: matchFigure(referenceCase.stand),
      hit: matchFigure(referenceCase.hit),
      double: matchFigure(referenceCase.double),
      split: matchFigure(referenceCase.splitTo4),
      bustNext: matchFigure(referenceCase.bustNext),
      dealer: Object.fromEntries(dealerEntries.map(([key, chance]) => [key, matchFigure(chance)])),
    });
  },
);

test.each(published.rows)(
  '$player v $up matches the published EVs',
  ({ decks, h17, player, up, stand, hit, double }) => {
    const { actionEvs } = getExactEvaluation(
      createInput(`${player} v ${up}`, { rules: { decks, h17 } }),
    );

    expect(actionEvs).toMatchObject({
      stand: expect.closeTo(stand, 5),
      hit: expect.closeTo(hit, 5),
      double: expect.closeTo(double, 5),
    });
  },
);
