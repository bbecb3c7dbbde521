import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import useCopy from '../../hooks/useCopy.js';
import useSlotNames from '../../hooks/useSlotNames.js';
import { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import { hexesOf } from '../../libs/palette/index.js';
import { simulateVision } from '../../libs/vision/index.js';
import ColorCaption from '../ColorCaption.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Panel from '../Panel.js';
import Tappable from '../Tappable.js';
import VisionPicker from '../VisionPicker.js';

/** A palette's colors over its caption, as seen with the chosen color vision. */
export default function SwatchList({ slots, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const copy = useCopy();
  const names = useSlotNames(slots);
  const [vision, setVision] = useState('typical');

  function renderSwatch({ hex, locked }, index) {
    const seen = simulateVision(hex, vision);
    const ink = inkFor(seen);
    const color = { hex, name: names[index] };
    return (
      <View key={index} testID="swatch" style={[styles.swatch, { backgroundColor: seen }]}>
        <Tappable
          label={t(locked ? 'detail.openLockedColor' : 'detail.openColor', color)}
          onPress={() => navigation.push(ROUTES.swatch, color)}
          style={styles.color}
        >
          <ColorCaption {...color} ink={ink} variant="strong" />
          {locked && <Icon name="lock-closed" size={14} color={ink} />}
        </Tappable>
        <IconButton
          icon="copy-outline"
          color={ink}
          label={t('detail.copy', { hex })}
          onPress={() => copy(hex)}
        />
      </View>
    );
  }

  return (
    <View style={styles.list}>
      <Panel flush>
        {slots.map(renderSwatch)}
        <View style={styles.caption}>{children}</View>
      </Panel>
      <VisionPicker value={vision} onChange={setVision} hexes={hexesOf(slots)} />
    </View>
  );
}

const useStyles = themed(({ colors, space }) => ({
  list: { gap: space.sm },
  swatch: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  color: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingVertical: space.sm
  },
  caption: {
    gap: space.xxs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.sunken
  }
}));
