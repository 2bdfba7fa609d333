import { useImportState } from '../../hooks/useImportState';
import { useScreenshotActions } from '../../hooks/useScreenshotActions';
import type { PhotoAccess } from '../../services/PhotoLibrary';
import type { GroupPosition } from '../ui/Card';
import { Disclosure } from './Disclosure';
import { SettingsRow } from './SettingsRow';

const ACCESS_SUMMARIES: Record<
  PhotoAccess,
  { status: string; description: string }
> = {
  full: { status: 'Full', description: 'Only screenshots are read' },
  limited: { status: 'Limited', description: 'Manage selected photos' },
  notAsked: { status: 'Not set', description: 'Allow access' },
  denied: { status: 'Off', description: 'Open Settings to allow it' },
};

export const PhotoAccessRow = (position: GroupPosition) => {
  const access = useImportState('photoAccess');
  const { changeAccess } = useScreenshotActions();
  const summary = access ? ACCESS_SUMMARIES[access] : undefined;
  return (
    <SettingsRow
      {...position}
      icon="image-outline"
      color="email"
      title="Photo access"
      description={summary?.description}
      accessory={<Disclosure value={summary?.status} />}
      onPress={changeAccess}
    />
  );
};
