import type { ReactNode } from 'react';

import { ActiveSessionLoader } from '@/components/sessions/ActiveSessionLoader';

import { BlackjackLogger } from './BlackjackLogger';
import { HoldemLogger } from './HoldemLogger';

export function LoggerScreen(): ReactNode {
  return (
    <ActiveSessionLoader
      route="/logger"
      renderScreen={(active) =>
        active.session.presetSnapshot.game === 'holdem' ? (
          <HoldemLogger active={active} />
        ) : (
          <BlackjackLogger active={active} />
        )
      }
    />
  );
}
