import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { StackLayout } from '../components/layout/StackLayout';
import { Disclosure } from '../components/settings/Disclosure';
import { PastePromptRow } from '../components/settings/PastePromptRow';
import { PhotoAccessRow } from '../components/settings/PhotoAccessRow';
import { PrivacyFooter } from '../components/settings/PrivacyFooter';
import { SettingsRow } from '../components/settings/SettingsRow';
import { SwitchRow } from '../components/settings/SwitchRow';
import { ThemePicker } from '../components/settings/ThemePicker';
import { SectionTitle } from '../components/ui/SectionTitle';
import { useDependencies } from '../context/DependenciesContext';
import { useClearHistory } from '../hooks/useClearHistory';
import { listTrackerFamilies } from '../links/listTrackerFamilies';
import { spacing } from '../theme/metrics';

export const SettingsScreen = () => {
  const navigation = useNavigation();
  const { clipboard } = useDependencies();
  const clearHistory = useClearHistory();
  const familyCount = listTrackerFamilies().length;

  return (
    <StackLayout title="Settings">
      <SectionTitle>When you open Winnow</SectionTitle>
      <SwitchRow
        setting="autoClean"
        icon="clipboard-outline"
        color="primary"
        title="Auto-clean clipboard"
        description="Remove trackers from a copied link"
        isLast={false}
      />
      <SwitchRow
        setting="autoImport"
        icon="images-outline"
        color="confirmation"
        title="Auto-import screenshots"
        description="Read new screenshots"
        isFirst={false}
        isLast={!clipboard.hasPastePrompt}
      />
      {clipboard.hasPastePrompt && <PastePromptRow isFirst={false} />}

      <SectionTitle>Theme</SectionTitle>
      <ThemePicker />

      <SectionTitle>Privacy</SectionTitle>
      <PhotoAccessRow isLast={false} />
      <SettingsRow
        icon="shield-checkmark-outline"
        color="success"
        title="Tracker families covered"
        accessory={<Disclosure value={String(familyCount)} />}
        isFirst={false}
        onPress={() => navigation.navigate('TrackerFamilies')}
      />

      <View style={styles.clearHistory}>
        <SettingsRow
          icon="trash-outline"
          color="danger"
          title="Clear unpinned history"
          description="Pinned items and your photos are kept"
          onPress={clearHistory}
        />
      </View>

      <PrivacyFooter />
    </StackLayout>
  );
};

const styles = StyleSheet.create({
  clearHistory: { marginTop: spacing.lg },
});
