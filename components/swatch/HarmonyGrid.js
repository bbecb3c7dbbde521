import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useStartEditing from '../../hooks/useStartEditing.js';
import { themed } from '../../hooks/useTheme.js';
import useWindowMetrics from '../../hooks/useWindowMetrics.js';
import { harmoniesOf } from '../../libs/harmony/index.js';
import { makeSlot } from '../../libs/palette/index.js';
import AppText from '../AppText.js';
import ColorStrip from '../ColorStrip.js';
import Panel from '../Panel.js';
import Tappable from '../Tappable.js';

const NARROWEST_TILE = 116;

export default function HarmonyGrid({ hex, name }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const minWidth = NARROWEST_TILE * useWindowMetrics().fontScale;
  const startEditing = useStartEditing();
  const harmonies = harmoniesOf(hex);

  // The color itself is locked, so that Shuffle works around it.
  const start = (hexes) =>
    startEditing({
      title: name,
      slots: hexes.map((other) => makeSlot(other, { locked: other === hex })),
      sourceType: 'color'
    });

  return (
    <Panel title={t('handoff.swatch.harmonies')}>
      <AppText variant="caption" tone="muted" style={styles.note}>
        {t(`handoff.swatch.${harmonies.length > 1 ? 'harmoniesNote' : 'grayNote'}`)}
      </AppText>
      <View style={styles.grid}>
        {harmonies.map(({ scheme: id, hexes }) => {
          const scheme = t(`handoff.swatch.schemes.${id}`);
          return (
            <Tappable
              key={id}
              shrink
              label={t('handoff.swatch.startScheme', { scheme })}
              onPress={() => start(hexes)}
              style={[styles.tile, { minWidth }]}
            >
              <ColorStrip rounded hexes={hexes} height={56} />
              <AppText variant="label">{scheme}</AppText>
            </Tappable>
          );
        })}
      </View>
    </Panel>
  );
}

const useStyles = themed(({ space }) => ({
  note: { marginTop: -space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  tile: { flexBasis: '40%', flexGrow: 1, gap: space.xs }
}));
