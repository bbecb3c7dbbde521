import { useTranslation } from 'react-i18next';
import useCapture from '../../hooks/useCapture.js';
import useSceneChoice from '../../hooks/useSceneChoice.js';
import { clipText } from '../../libs/text/index.js';
import { TYPICAL_VISION } from '../../libs/vision/index.js';
import Artwork from '../../scenes/Artwork.js';
import ArtworkExportSheet from '../exports/ArtworkExportSheet.js';

// A whole number of points at screen densities of 2 and 3.
const PIXELS = 2160;
// Leaves room in the file's name for the scene and the view.
const TITLE_IN_NAME = 28;

/** Exports the selected scene as a PNG, with the current roles and color-vision view. */
export default function SceneExportSheet({ visible, onClose, title, look }) {
  const { t } = useTranslation();
  const { scene } = useSceneChoice();
  const { capture, stage } = useCapture();
  const view = look.view === TYPICAL_VISION ? '' : t(`vision.views.${look.view}`);

  const png = {
    id: 'png',
    label: t('visualizer.png'),
    detail: t(view ? 'visualizer.pngSizeInView' : 'visualizer.pngSize', { pixels: PIXELS, view }),
    extension: 'png',
    mimeType: 'image/png',
    make: () =>
      capture(({ width }) => <Artwork scene={scene} look={look} size={width} quality="export" />, {
        width: PIXELS,
        height: PIXELS
      })
  };
  const name = [clipText(title, TITLE_IN_NAME), t(`scenes.${scene.id}.name`), view]
    .join(' ')
    .trim();

  return (
    <>
      <ArtworkExportSheet visible={visible} onClose={onClose} title={name} formats={[png]} />
      {stage}
    </>
  );
}
