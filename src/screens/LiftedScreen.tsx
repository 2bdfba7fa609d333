import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoAccessNotice } from '../components/captures/PhotoAccessNotice';
import { HistoryList } from '../components/history/HistoryList';
import { TabLayout } from '../components/layout/TabLayout';
import { CleanLinkIllustration } from '../components/lifted/CleanLinkIllustration';
import { KindFilter } from '../components/lifted/KindFilter';
import { LiftedRow } from '../components/lifted/LiftedRow';
import { ReadingIndicator } from '../components/lifted/ReadingIndicator';
import { SearchField } from '../components/ui/SearchField';
import { StatusMessage } from '../components/ui/StatusMessage';
import { useLiftedEntries } from '../hooks/useHistoryQueries';
import { useImportState } from '../hooks/useImportState';
import { useSearch } from '../hooks/useSearch';
import { spacing } from '../theme/metrics';
import type { ItemKind } from '../types/detection';
import type { LiftedEntry } from '../types/history';

export const LiftedScreen = () => {
  const navigation = useNavigation();
  const { searchText, setSearchText, searchTerms } = useSearch();
  const [kind, setKind] = useState<ItemKind | null>(null);
  const query = useLiftedEntries(kind, searchTerms);
  const photoAccess = useImportState('photoAccess');

  const handleOpen = useCallback(
    (entry: LiftedEntry) =>
      entry.type === 'link'
        ? navigation.navigate('LinkDetail', { linkId: entry.id })
        : navigation.navigate('CaptureDetail', { captureId: entry.captureId }),
    [navigation],
  );

  function handleResetFilter(): void {
    setSearchText('');
    setKind(null);
  }

  return (
    <TabLayout title="Lifted" status={<ReadingIndicator />}>
      <HistoryList
        query={query}
        filterKey={`${kind}:${searchText}`}
        onResetFilter={handleResetFilter}
        filterControls={
          <>
            <SearchField
              placeholder="Search codes, links and text"
              value={searchText}
              onChangeText={setSearchText}
            />
            <KindFilter selectedKind={kind} onSelect={setKind} />
          </>
        }
        // A new user starts here. Once there are rows, a refusal is explained on Captures only.
        banner={
          <PhotoAccessNotice
            access={photoAccess === 'notAsked' ? photoAccess : null}
          />
        }
        emptyState={
          <View style={styles.emptyState}>
            <StatusMessage
              illustration={<CleanLinkIllustration />}
              title="Nothing lifted yet"
              message="Copy a link or take a screenshot, then come back."
            />
            <PhotoAccessNotice access={photoAccess} />
          </View>
        }
        renderRow={(entry, position) => (
          <LiftedRow entry={entry} onOpen={handleOpen} {...position} />
        )}
      />
    </TabLayout>
  );
};

const styles = StyleSheet.create({
  emptyState: { marginTop: spacing.xxl },
});
