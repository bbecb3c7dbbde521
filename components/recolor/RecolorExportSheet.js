import { useTranslation } from 'react-i18next';
import useCapture from '../../hooks/useCapture.js';
import { countImages, getPngSize, recolorArtwork } from '../../libs/svg/index.js';
import { clipText } from '../../libs/text/index.js';
import ArtworkExportSheet from '../exports/ArtworkExportSheet.js';
import ArtworkDrawing from './ArtworkDrawing.js';

// Reserves the rest of the export's file name for the palette title.
const MAX_STEM_LENGTH = 32;
// Android emits no load event for an image that is already in its memory cache.
const IMAGE_TIMEOUT_MS = 1500;

/** `ready` resolves after one `onImageLoad` call per embedded image, or after the timeout. */
function trackImageLoads({ definitions, nodes }) {
  let pendingCount = countImages([...definitions, ...nodes]);
  if (pendingCount === 0) return {};
  let onImageLoad;
  const ready = new Promise((resolve) => {
    setTimeout(resolve, IMAGE_TIMEOUT_MS);
    onImageLoad = () => {
      pendingCount -= 1;
      if (pendingCount === 0) resolve();
    };
  });
  return { ready, onImageLoad };
}

export default function RecolorExportSheet({
  visible,
  onClose,
  artwork,
  colors,
  fileName,
  paletteTitle
}) {
  const { t } = useTranslation();
  const { capture, stage } = useCapture();
  const { drawing } = artwork;
  const pngSize = getPngSize(drawing);

  function capturePng() {
    const { ready, onImageLoad } = trackImageLoads(drawing);
    const renderDrawing = ({ width }) => (
      <ArtworkDrawing drawing={drawing} colors={colors} width={width} onImageLoad={onImageLoad} />
    );
    return capture(renderDrawing, pngSize, { ready });
  }

  const formats = [
    {
      id: 'svg',
      label: t('recolor.export.svg'),
      detail: t('recolor.export.svgDetail'),
      extension: 'svg',
      mimeType: 'image/svg+xml',
      make: async () => recolorArtwork(artwork, colors)
    },
    {
      id: 'png',
      label: t('recolor.export.png'),
      detail: t('recolor.export.pngDetail', pngSize),
      extension: 'png',
      mimeType: 'image/png',
      make: capturePng
    }
  ];
  const stem = clipText(fileName.replace(/\.svg$/i, ''), MAX_STEM_LENGTH);

  return (
    <>
      <ArtworkExportSheet
        visible={visible}
        onClose={onClose}
        title={`${stem} ${paletteTitle}`}
        formats={formats}
      />
      {stage}
    </>
  );
}
