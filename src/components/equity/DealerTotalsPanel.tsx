import type { ReactNode } from 'react';

import { Panel } from '@/components/common/Panel';
import { CaptionText } from '@/components/common/Typography';
import { DEALER_OUTCOMES, type DealerDistribution } from '@/engine/blackjack/evaluation';

import { ShareChart } from './ShareChart';

export function DealerTotalsPanel({ dealer }: { readonly dealer: DealerDistribution }): ReactNode {
  return (
    <Panel heading="Dealer’s final total" gap="$sm">
      <ShareChart
        labelWidth={44}
        rows={DEALER_OUTCOMES.map((outcome) => ({
          label: outcome === 'bust' ? 'Bust' : outcome,
          fraction: dealer[outcome],
        }))}
      />
      <CaptionText size="xs" color="$muted">
        Given that the dealer has no blackjack.
      </CaptionText>
    </Panel>
  );
}
