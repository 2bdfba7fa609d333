import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptureCard } from '../components/captures/CaptureCard';
import { CapturesEmptyState } from '../components/captures/CapturesEmptyState';
import { ImportStatus } from '../components/captures/ImportStatus';
import { HistoryList } from '../components/history/HistoryList';
import { TabLayout } from '../components/layout/TabLayout';
import { SearchField } from '../components/ui/SearchField';
import { useCaptures } from '../hooks/useHistoryQueries';
import { useSearch } from '../hooks/useSearch';
import { spacing } from '../theme/metrics';

export const CapturesScreen = () => {
  const navigation = useNavigation();
  const { searchText, setSearchText, searchTerms } = useSearch();
  const query = useCaptures(searchTerms);

  const handleOpen = useCallback(
    (captureId: string) => navigation.navigate('CaptureDetail', { captureId }),
    [navigation],
  );

  return (
    <TabLayout title="Captures">
      <HistoryList
        query={query}
        filterKey={searchText}
        onResetFilter={() => setSearchText('')}
        filterControls={
          <View style={styles.search}>
            <SearchField
              placeholder="Search screenshot text"
              value={searchText}
              onChangeText={setSearchText}
            />
          </View>
        }
        banner={<ImportStatus />}
        emptyState={<CapturesEmptyState />}
        renderRow={(capture, { isLast }) => (
          <CaptureCard
            capture={capture}
            searchTerms={searchTerms}
            isLast={isLast}
            onOpen={handleOpen}
          />
        )}
      />
    </TabLayout>
  );
};

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.xs },
});
