import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StackLayout } from '../components/layout/StackLayout';
import { CleanLinkActions } from '../components/link/CleanLinkActions';
import { LinkHeadline } from '../components/link/LinkHeadline';
import { UrlCard } from '../components/link/UrlCard';
import { getHost } from '../links/getHost';
import type { StackRouteParams } from '../types/navigation';

export const AlreadyCleanScreen = ({
  route,
}: NativeStackScreenProps<StackRouteParams, 'AlreadyClean'>) => {
  const { url } = route.params;
  return (
    <StackLayout title="Clean link" footer={<CleanLinkActions url={url} />}>
      <LinkHeadline title="Already clean">
        {getHost(url)} · Nothing to remove
      </LinkHeadline>
      <UrlCard key={url} url={url} />
    </StackLayout>
  );
};
