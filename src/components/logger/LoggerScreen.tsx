import type { ReactNode } from 'react';

import { ActiveSessionLoader } from '@/components/sessions/ActiveSessionLoader';

import { BlackjackLogger } from './BlackjackLogger';

export function LoggerScreen(): ReactNode {
  return (
    <ActiveSessionLoader
      route="/logger"
      renderScreen={(active) => <BlackjackLogger active={active} />}
    />
  );
}
