import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { ElapsedTime } from '../components/history/ElapsedTime';
import { RecordActions } from '../components/history/RecordActions';
import { RecordPlaceholder } from '../components/history/RecordPlaceholder';
import { StackLayout } from '../components/layout/StackLayout';
import { SOURCE_NAMES } from '../components/lifted/describeEntry';
import { CleanLinkActions } from '../components/link/CleanLinkActions';
import { LinkHeadline } from '../components/link/LinkHeadline';
import { RemovalList } from '../components/link/RemovalList';
import { SkippedCheckWarning } from '../components/link/SkippedCheckWarning';
import { UrlCard } from '../components/link/UrlCard';
import { SectionTitle } from '../components/ui/SectionTitle';
import { TextButton } from '../components/ui/TextButton';
import { useLink } from '../hooks/useHistoryQueries';
import { useTextActions } from '../hooks/useTextActions';
import { getHost } from '../links/getHost';
import { spacing } from '../theme/metrics';
import type { StackRouteParams } from '../types/navigation';
import { formatCount } from '../utils/formatCount';

const TITLE = 'Clean link';

export const LinkDetailScreen = ({
  route,
}: NativeStackScreenProps<StackRouteParams, 'LinkDetail'>) => {
  const query = useLink(route.params.linkId);
  const { copyOriginal } = useTextActions();

  if (query.status !== 'ready' || !query.data) {
    return (
      <StackLayout title={TITLE}>
        <RecordPlaceholder query={query} recordType="link" />
      </StackLayout>
    );
  }

  const link = query.data;
  const securityRedirect = link.removals.find(
    removal => removal.kind === 'securityRedirect',
  );

  return (
    <StackLayout
      // A later share replaces the link, and must not inherit its scroll position.
      key={link.id}
      title={TITLE}
      actions={<RecordActions record={link} />}
      footer={<CleanLinkActions url={link.cleaned} />}
    >
      <LinkHeadline
        title={`${formatCount(link.removalCount, 'tracker')} removed`}
      >
        {getHost(link.cleaned)} · {SOURCE_NAMES[link.source]} ·{' '}
        <ElapsedTime timestamp={link.createdAt} />
      </LinkHeadline>
      <UrlCard url={link.cleaned} />
      {securityRedirect && (
        <SkippedCheckWarning family={securityRedirect.family} />
      )}

      <SectionTitle>Original</SectionTitle>
      <UrlCard
        url={link.original}
        removedRanges={link.removals.flatMap(removal => removal.ranges)}
      />

      <SectionTitle>Removed</SectionTitle>
      <RemovalList removals={link.removals} />

      <View style={styles.copyOriginal}>
        <TextButton
          label="Copy original"
          onPress={() => copyOriginal(link.original)}
        />
      </View>
    </StackLayout>
  );
};

const styles = StyleSheet.create({
  copyOriginal: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
