import { router } from 'expo-router';

import type { CellKey } from '@/engine/blackjack/chartCell';

export function openCellQuiz(cellKey: CellKey): void {
  router.navigate({ pathname: '/drill/[kind]', params: { kind: 'chartquiz', cell: cellKey } });
}
