import { useState } from 'react';
import { useDeviceStore } from '../device/deviceStore';
import { usePhotoStore } from '../device/photoStore';
import { closeOverlay } from '../device/systemUi';
import { SystemDialog } from './SystemDialog';

export const PhotoPicker = () => {
  const photos = usePhotoStore(state => state.photos);
  const [selectedPhotoIds, setSelectedPhotoIds] = useState(
    useDeviceStore.getState().selectedPhotoIds,
  );

  function togglePhoto(photoId: string): void {
    setSelectedPhotoIds(ids =>
      ids.includes(photoId)
        ? ids.filter(id => id !== photoId)
        : [...ids, photoId],
    );
  }

  function saveSelection(): void {
    useDeviceStore.setState({ selectedPhotoIds });
    closeOverlay();
  }

  return (
    <SystemDialog variant="sheet" label="Select Photos">
      <div className="system-bar">
        <button onClick={() => closeOverlay()}>Cancel</button>
        <h2>Select Photos</h2>
        <button onClick={saveSelection}>Done</button>
      </div>
      <p className="system-caption">
        {photos.length > 0
          ? 'Winnow can see only the photos that you select.'
          : 'This device has no photos yet.'}
      </p>
      <div className="picker-grid">
        {photos.map(photo => (
          <label key={photo.id}>
            <img src={photo.uri} alt={photo.name} />
            <input
              type="checkbox"
              checked={selectedPhotoIds.includes(photo.id)}
              onChange={() => togglePhoto(photo.id)}
            />
          </label>
        ))}
      </div>
    </SystemDialog>
  );
};
