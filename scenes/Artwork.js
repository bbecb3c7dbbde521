import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import { memoize } from '../libs/memoize.js';
import { simulateVision } from '../libs/vision/index.js';
import { Box } from './kit/index.js';
import { LetteringContext, StageContext } from './kit/stage.js';

const SIDE = 800;
// Layers of shadow for each unit that a thing is raised.
const SHADOW_DENSITY = { thumbnail: 0.06, preview: 0.5, export: 1.5 };

/**
 * A scene, drawn as a square of `size`. `look` is `{ paint, lettering, view }`, and `quality` is
 * thumbnail, preview or export.
 */
function Artwork({ scene, look: { paint, lettering, view }, size, quality }) {
  const { t } = useTranslation();
  const copy = useMemo(() => t(`scenes.${scene.id}`, { returnObjects: true }), [scene, t]);
  const stage = useMemo(
    () => ({
      paint,
      see: memoize((hex) => simulateVision(hex, view)),
      shadowDensity: SHADOW_DENSITY[quality]
    }),
    [paint, view, quality]
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SIDE} ${SIDE}`}>
      <StageContext value={stage}>
        <LetteringContext value={lettering}>
          <Box at={[0, 0, SIDE, SIDE]} fill={paint.background}>
            <scene.Drawing paint={paint} copy={copy} />
          </Box>
        </LetteringContext>
      </StageContext>
    </Svg>
  );
}

export default memo(Artwork);
