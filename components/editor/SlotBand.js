import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { toggleSlotLock } from '../../hooks/slotActions.js';
import { useShownHex } from '../../hooks/useDraft.js';
import { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import ColorCaption from '../ColorCaption.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Tappable from '../Tappable.js';

export default function SlotBand({ slot, name, position, dragGesture, onPick, onMore }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hex = useShownHex(slot);
  const ink = inkFor(hex);
  return (
    <View testID="slot" style={[styles.band, { backgroundColor: hex }]}>
      <Tappable
        label={t('editor.editColor', { position, hex, name })}
        onPress={() => onPick(slot.key)}
        style={styles.color}
      >
        <ColorCaption
          variant="title"
          hex={hex}
          name={hex === slot.hex ? name : slot.name}
          ink={ink}
        />
      </Tappable>
      <IconButton
        icon="ellipsis-horizontal"
        color={ink}
        label={t('editor.more', { position })}
        onPress={() => onMore(slot.key)}
      />
      <IconButton
        role="switch"
        aria-checked={slot.locked}
        icon={slot.locked ? 'lock-closed' : 'lock-open-outline'}
        color={slot.locked ? hex : ink}
        label={t('editor.lock', { position })}
        onPress={() => toggleSlotLock(slot.key)}
        style={slot.locked && { backgroundColor: ink }}
      />
      {/* For a screen reader, Move up and Move down are under More. */}
      <GestureDetector gesture={dragGesture}>
        <View aria-hidden collapsable={false} testID="drag-handle" style={styles.handle}>
          <Icon name="reorder-two-outline" size={26} color={ink} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themed(({ size, space }) => ({
  band: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  color: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'stretch',
    paddingLeft: space.lg,
    paddingVertical: space.xs
  },
  handle: {
    width: size.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center'
  }
}));
