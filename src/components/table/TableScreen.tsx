import type { ReactNode } from 'react';

import { ActiveSessionLoader } from '@/components/sessions/ActiveSessionLoader';

import { PracticeTable } from './PracticeTable';

export function TableScreen(): ReactNode {
  return (
    <ActiveSessionLoader
      route="/table"
      renderScreen={(active) =>
        active.session.table && <PracticeTable active={active} config={active.session.table} />
      }
    />
  );
}
