import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themed } from '../../hooks/useTheme.js';
import ListRow from '../ListRow.js';
import PaletteChooser from './PaletteChooser.js';
import SwatchChoice from './SwatchChoice.js';

/** The palette that a pair is picked from. With `onChoosePalette`, the user may choose which. */
export default function PaletteChoices({ title, hexes, pair, onChange, onChoosePalette }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isChoosing, setChoosing] = useState(false);

  return (
    <>
      {onChoosePalette && (
        <ListRow
          icon="color-palette-outline"
          title={title || t('contrast.palette.choose')}
          detail={title ? t('contrast.palette.change') : t('contrast.palette.why')}
          onPress={() => setChoosing(true)}
          style={styles.source}
        />
      )}
      {hexes.length > 0 && (
        <View style={styles.strips}>
          {['text', 'background'].map((side) => (
            <SwatchChoice
              key={side}
              side={side}
              hexes={hexes}
              value={pair[side]}
              onChange={(hex) => onChange({ ...pair, [side]: hex })}
            />
          ))}
        </View>
      )}
      {isChoosing && (
        <PaletteChooser
          onClose={() => setChoosing(false)}
          onChoose={(source) => {
            setChoosing(false);
            onChoosePalette(source);
          }}
        />
      )}
    </>
  );
}

const useStyles = themed(({ colors, space }) => ({
  source: { paddingHorizontal: space.md, borderTopWidth: 1, borderTopColor: colors.sunken },
  strips: { gap: space.sm }
}));
