import {
  createEditHistory,
  MAX_UNDO_COUNT,
  recordEdit,
  undoEdit,
} from '@/engine/calculator/editHistory';

test('undo restores the previous value', () => {
  const history = recordEdit(recordEdit(createEditHistory(0), 1), 2);
  expect(undoEdit(history).present).toBe(1);
});

test('edits of one group are undone together', () => {
  const group = Symbol('stroke');
  const history = recordEdit(recordEdit(createEditHistory(0), 1, group), 2, group);
  expect(undoEdit(history).present).toBe(0);
});

test('an edit that changes nothing adds no undo step', () => {
  expect(recordEdit(createEditHistory([1]), [1]).past).toEqual([]);
});

test('the number of undo steps is limited', () => {
  let history = createEditHistory(0);
  for (let value = 1; value <= 2 * MAX_UNDO_COUNT; value++) history = recordEdit(history, value);
  expect(history.past).toHaveLength(MAX_UNDO_COUNT);
});
