import { memo, useId, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Defs } from 'react-native-svg';
import { memoize } from '../libs/memoize.js';
import { simulateVision } from '../libs/vision/index.js';
import Gradient from './kit/Gradient.js';
import { LetteringContext, PaintContext, RenderContext } from './kit/contexts.js';
import { Box, SHARED_GRADIENTS } from './kit/index.js';

const VIEW_BOX_SIZE = 800;
// Shadow layers per unit of `lift`, by quality.
const SHADOW_DENSITY = { thumbnail: 0.06, preview: 0.5, export: 1.5 };

/**
 * A scene, drawn as a square of `size`. `look` is `{ paint, lettering, view }`, and `quality` is
 * thumbnail, preview or export.
 */
function Artwork({ scene, look: { paint, lettering, view }, size, quality }) {
  const { t } = useTranslation();
  const idPrefix = useId();
  const copy = useMemo(() => t(`scenes.${scene.id}`, { returnObjects: true }), [scene, t]);
  const renderOptions = useMemo(
    () => ({
      simulateColor: memoize((hex) => simulateVision(hex, view)),
      shadowDensity: SHADOW_DENSITY[quality],
      idPrefix
    }),
    [view, quality, idPrefix]
  );
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
      <RenderContext value={renderOptions}>
        <Defs>
          {SHARED_GRADIENTS.map((gradient, index) => (
            <Gradient key={index} id={`${idPrefix}${index}`} gradient={gradient} />
          ))}
        </Defs>
        <PaintContext value={paint}>
          <LetteringContext value={lettering}>
            <Box at={[0, 0, VIEW_BOX_SIZE, VIEW_BOX_SIZE]} fill={paint.background}>
              <scene.Drawing paint={paint} copy={copy} />
            </Box>
          </LetteringContext>
        </PaintContext>
      </RenderContext>
    </Svg>
  );
}

export default memo(Artwork);
