import { useMemo, useState, type ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { useStore } from 'zustand';
import { usePalette } from '../../context/AppearanceProvider';
import { useCurrentTimeMs } from '../../context/CurrentTimeProvider';
import { useDependencies } from '../../context/DependenciesContext';
import { useArrivalListener } from '../../hooks/useArrivalListener';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useScreenshotActions } from '../../hooks/useScreenshotActions';
import type { HistoryRecord } from '../../types/history';
import { createSectionRows } from '../../utils/createSectionRows';
import { formatDay, getStartOfDayMs } from '../../utils/formatDate';
import type { GroupPosition } from '../ui/Card';
import { ErrorMessage } from '../ui/ErrorMessage';
import { LoadingCards } from '../ui/LoadingCards';
import { NoResultsMessage } from '../ui/NoResultsMessage';
import { SectionedList } from '../ui/SectionedList';
import { SectionTitle } from '../ui/SectionTitle';

interface HistoryListProps<Row> {
  query: PagedQuery<Row>;
  filterKey: string;
  onResetFilter: () => void;
  /** Search and filter controls, shown unless the history is empty. */
  filterControls: ReactElement;
  /** Shown above the rows, and scrolls with them. */
  banner: ReactElement;
  emptyState: ReactElement;
  renderRow: (row: Row, position: GroupPosition) => ReactElement;
}

function getSectionKey({ pinnedAt, createdAt }: HistoryRecord): string {
  return pinnedAt ? 'pinned' : String(getStartOfDayMs(Date.parse(createdAt)));
}

const HistorySectionTitle = ({ record }: { record: HistoryRecord }) => {
  const nowMs = useCurrentTimeMs();
  return (
    <SectionTitle>
      {record.pinnedAt
        ? 'Pinned'
        : formatDay(Date.parse(record.createdAt), nowMs)}
    </SectionTitle>
  );
};

/** A tab's content in all its states, in sections for pinned rows and for each day. */
export const HistoryList = <Row extends HistoryRecord>({
  query,
  filterKey,
  onResetFilter,
  filterControls,
  banner,
  emptyState,
  renderRow,
}: HistoryListProps<Row>) => {
  const palette = usePalette();
  const { importNow } = useScreenshotActions();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const arrivalCount = useStore(
    useDependencies().historyStore,
    state => state.arrivalCount,
  );

  // Neither a filter nor the scroll position may hide what opening the app added.
  useArrivalListener(onResetFilter);

  const page = query.status === 'ready' ? query.data : null;
  const isHistoryEmpty = page?.rows.length === 0 && !page.isFiltered;
  const rows = useMemo(
    () => createSectionRows(page?.rows ?? [], row => row.id, getSectionKey),
    [page],
  );

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await importNow();
    setIsRefreshing(false);
  }

  function renderPlaceholder(): ReactElement {
    if (query.status === 'loading') {
      return <LoadingCards />;
    }
    if (query.status === 'failed') {
      return (
        <ErrorMessage title="Couldn’t load this list" onRetry={query.retry} />
      );
    }
    return isHistoryEmpty ? (
      emptyState
    ) : (
      <NoResultsMessage onReset={onResetFilter} />
    );
  }

  return (
    <>
      {!isHistoryEmpty && filterControls}
      <SectionedList
        rows={rows}
        scrollResetKey={`${arrivalCount}:${filterKey}`}
        renderHeader={record => <HistorySectionTitle record={record} />}
        renderItem={renderRow}
        ListHeaderComponent={
          page?.rows.length && !page.isFiltered ? banner : null
        }
        ListEmptyComponent={renderPlaceholder()}
        onEndReached={query.loadNextPage}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={palette.mutedText}
            colors={[palette.primary]}
            progressBackgroundColor={palette.card}
          />
        }
      />
    </>
  );
};
