import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StackLayout } from '../components/layout/StackLayout';
import { TrackerFamilyRow } from '../components/settings/TrackerFamilyRow';
import { NoResultsMessage } from '../components/ui/NoResultsMessage';
import { SearchField } from '../components/ui/SearchField';
import { SectionedList } from '../components/ui/SectionedList';
import { SectionTitle } from '../components/ui/SectionTitle';
import { useSearch } from '../hooks/useSearch';
import { useTrackerFamilies } from '../hooks/useTrackerFamilies';
import type { TrackerFamily } from '../links/listTrackerFamilies';
import { spacing } from '../theme/metrics';
import { createSectionRows } from '../utils/createSectionRows';

function getSectionTitle(family: TrackerFamily): string {
  return family.isGlobal ? 'On every site' : 'On specific sites';
}

export const TrackerFamiliesScreen = () => {
  const insets = useSafeAreaInsets();
  const { searchText, setSearchText, searchTerms } = useSearch();
  const families = useTrackerFamilies(searchTerms);

  return (
    <StackLayout title="Tracker families" isScrollable={false}>
      <View style={styles.search}>
        <SearchField
          placeholder="Search trackers and sites"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <SectionedList
        rows={createSectionRows(families, ({ name }) => name, getSectionTitle)}
        scrollResetKey={searchText}
        renderHeader={family => (
          <SectionTitle>{getSectionTitle(family)}</SectionTitle>
        )}
        renderItem={(family, position) => (
          <TrackerFamilyRow
            family={family}
            showsAllKeys={searchTerms.length > 0}
            {...position}
          />
        )}
        ListEmptyComponent={
          <NoResultsMessage onReset={() => setSearchText('')} />
        }
        ListFooterComponent={<View style={{ height: insets.bottom }} />}
      />
    </StackLayout>
  );
};

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.xs },
});
