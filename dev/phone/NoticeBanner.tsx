import { useSystemUiStore } from '../device/systemUi';
import { Icon } from '../ui/Icon';

export const NoticeBanner = () => {
  const notice = useSystemUiStore(state => state.notice);
  return (
    notice && (
      <div className="notice" role="status" aria-label="System notice">
        <Icon name="open-outline" />
        <div>
          <strong>{notice.title}</strong>
          <p>{notice.detail}</p>
        </div>
      </div>
    )
  );
};
