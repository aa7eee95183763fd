import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Button } from '@/components/common/Button';
import { Hairline, Panel } from '@/components/common/Panel';
import { Screen } from '@/components/common/Screen';
import { StatusMessage } from '@/components/common/StatusMessage';
import { Touchable } from '@/components/common/Touchable';
import { SessionRowContent } from '@/components/sessions/SessionRowContent';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { useSessionSummaries } from '@/hooks/useSessionSummaries';
import { useStores } from '@/hooks/useStores';

import { ActiveSessionPanel } from './ActiveSessionPanel';
import { WelcomeCards } from './WelcomeCards';

const RECENT_SESSION_COUNT = 3;

export function PracticeScreen(): ReactNode {
  const active = useFocusedStore(useStores().activeSession, (state) => state.active);
  const { summaries, status } = useSessionSummaries(RECENT_SESSION_COUNT);
  const isEmpty = !active && summaries.length === 0 && status === 'complete';

  return (
    <Screen
      title="Practice"
      isTab
      footer={
        <>
          <XStack gap="$sm">
            <Button
              label="Rule Presets"
              glyph="sliders"
              isCompact
              isFlexible
              onPress={() => router.navigate('/presets')}
            />
            <Button
              label="Strategy Chart"
              glyph="grid"
              isCompact
              isFlexible
              onPress={() => router.navigate('/chart')}
            />
          </XStack>
          <Button
            label="New session"
            glyph="plus"
            variant={active ? 'secondary' : 'primary'}
            onPress={() => router.navigate('/setup')}
          />
        </>
      }
    >
      {active && <ActiveSessionPanel active={active} />}
      {isEmpty && (
        <StatusMessage
          picture={<WelcomeCards />}
          title="No sessions yet"
          message="Start one to keep the Hi-Lo count and see what each decision is worth."
        />
      )}
      {summaries.length > 0 && (
        <Panel heading="Recent sessions">
          {summaries.slice(0, RECENT_SESSION_COUNT).map((summary, index) => (
            <Fragment key={summary.id}>
              {index > 0 && <Hairline />}
              <Touchable onPress={() => router.navigate(`/review/${summary.id}`)}>
                <SessionRowContent summary={summary} />
              </Touchable>
            </Fragment>
          ))}
        </Panel>
      )}
    </Screen>
  );
}
