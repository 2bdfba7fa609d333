import type { DetectedItem } from '../../types/history';
import { LiftedRow } from '../lifted/LiftedRow';
import { PagedCardGroup } from '../ui/PagedCardGroup';
import { SectionTitle } from '../ui/SectionTitle';

export const CaptureItemList = ({ items }: { items: DetectedItem[] }) => (
  <>
    <SectionTitle>Lifted from this screenshot</SectionTitle>
    <PagedCardGroup
      items={items}
      renderRow={(item, position) => (
        <LiftedRow key={item.id} entry={item} {...position} />
      )}
    />
  </>
);
