import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { SwipeListRoot } from '@/components/motion/SwipeToDeleteRow';
import { ProgressButton } from '@/components/progress/ProgressButton';
import { getSessionRoute } from '@/components/sessions/sessionRoute';
import { EMPTY_FILTER, isFilterSet, matchesFilter } from '@/engine/session/historyFilter';
import { summarizeSession, type SessionSummary } from '@/engine/session/summary';
import { useFocusedStore } from '@/hooks/useFocusedStore';
import { useSessionSummaries } from '@/hooks/useSessionSummaries';
import { useStores } from '@/hooks/useStores';
import { SPACE } from '@/theme/metrics';

import { HistoryFilters } from './HistoryFilters';
import { HistoryListFooter } from './HistoryListFooter';
import { HistoryRow, InProgressRow } from './HistoryRow';

const FIRST_PAGE_ROW_COUNT = 10;
const NEXT_PAGE_ROW_COUNT = 40;

function renderRow({ item }: ListRenderItemInfo<SessionSummary>): ReactElement {
  return <HistoryRow summary={item} />;
}

export function HistoryScreen(): ReactNode {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [pagedRowCount, setPagedRowCount] = useState(FIRST_PAGE_ROW_COUNT);
  const isFiltered = isFilterSet(filter);
  const requestedCount = isFiltered ? Infinity : pagedRowCount;
  const { summaries, status, loadSummaries } = useSessionSummaries(requestedCount);
  const active = useFocusedStore(useStores().activeSession, (state) => state.active);

  const activeSummary = active && summarizeSession(active);
  const hasActiveRow = activeSummary !== null && matchesFilter(activeSummary, filter);
  const rows = summaries.filter((summary) => matchesFilter(summary, filter));

  function requestNextPage(): void {
    if (status === 'partial' && !isFiltered) setPagedRowCount(rows.length + NEXT_PAGE_ROW_COUNT);
  }

  return (
    <Screen title="History" isTab isScrollable={false} actions={<ProgressButton />}>
      {(summaries.length > 0 || isFiltered) && (
        <HistoryFilters filter={filter} summaries={summaries} onChange={setFilter} />
      )}
      <SwipeListRoot>
        <FlatList
          // A new filter starts at the top.
          key={JSON.stringify(filter)}
          data={rows}
          renderItem={renderRow}
          initialNumToRender={FIRST_PAGE_ROW_COUNT}
          windowSize={7}
          onEndReached={requestNextPage}
          onEndReachedThreshold={0.5}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            active && hasActiveRow ? (
              <InProgressRow summary={activeSummary} route={getSessionRoute(active.session)} />
            ) : null
          }
          ListFooterComponentStyle={rows.length === 0 && styles.emptyFooter}
          ListFooterComponent={
            <HistoryListFooter
              status={status}
              rowCount={rows.length}
              hasActiveRow={hasActiveRow}
              isFiltered={isFiltered}
              onClearFilter={() => setFilter(EMPTY_FILTER)}
              onRetry={() => void loadSummaries(requestedCount)}
            />
          }
        />
      </SwipeListRoot>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.sm },
  emptyFooter: { flexGrow: 1 },
});
