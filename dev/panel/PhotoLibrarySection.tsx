import { restartApp } from '../device/appProcess';
import { deletePhoto, usePhotoStore } from '../device/photoStore';
import { runDeviceAction } from '../device/runDeviceAction';
import { takeScreenshots } from '../device/userInput';
import { drawOrderScreenshots } from '../samples/drawOrderScreenshots';
import { Icon } from '../ui/Icon';
import { ActionButton } from './ActionButton';
import { Section } from './Section';

const BACKLOG_SIZE = 45;

async function addBacklog(): Promise<void> {
  await takeScreenshots(await drawOrderScreenshots(BACKLOG_SIZE));
}

/** A mounted image stays on screen, so the app restarts to load it again. */
async function deleteAndRestart(photoId: string): Promise<void> {
  await deletePhoto(photoId);
  await restartApp();
}

export const PhotoLibrarySection = () => {
  const photos = usePhotoStore(state => state.photos);
  return (
    <Section
      title="Photo library"
      icon="images-outline"
      summary={photos.length === 1 ? '1 photo' : `${photos.length} photos`}
    >
      <ActionButton action={addBacklog}>
        Add {BACKLOG_SIZE} screenshots
      </ActionButton>
      <ul className="photo-list">
        {photos.map(({ id, name, uri }) => (
          <li key={id}>
            <img src={uri} alt="" loading="lazy" />
            <span>{name}</span>
            <button
              aria-label={`Delete photo: ${name}`}
              onClick={() => runDeviceAction(() => deleteAndRestart(id))}
            >
              <Icon name="trash-outline" />
            </button>
          </li>
        ))}
      </ul>
    </Section>
  );
};
