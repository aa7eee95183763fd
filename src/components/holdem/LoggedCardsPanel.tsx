import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { Hairline, Panel } from '@/components/common/Panel';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { LoadedSession } from '@/engine/session/sessionState';
import { formatQuantity } from '@/engine/text/numbers';
import { useCalculator } from '@/hooks/useStores';

interface LoggedCardsPanelProps {
  /** The active Hold'em session. */
  readonly loaded: LoadedSession;
  readonly areLoggedCardsDead: boolean;
}

export function LoggedCardsPanel({ loaded, areLoggedCardsDead }: LoggedCardsPanelProps): ReactNode {
  const editHoldem = useCalculator((state) => state.editHoldem);
  return (
    <Panel gap="$xs" paddingVertical="$xs" paddingHorizontal="$md">
      <SwitchRow
        label="Logged cards are dead"
        description={`${formatQuantity(loaded.state.cardsSeen.length, 'card')}, except any you deal here`}
        value={areLoggedCardsDead}
        onChange={(value) => editHoldem((draft) => ({ ...draft, areLoggedCardsDead: value }))}
      />
      <Hairline />
      <ListRow label="Back to the Logger" onPress={() => router.navigate('/logger')} />
    </Panel>
  );
}
