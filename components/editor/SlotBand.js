import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toggleSlotLock } from '../../hooks/slotActions.js';
import { useShownHex } from '../../hooks/useDraft.js';
import { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import ColorCaption from '../ColorCaption.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import Tappable from '../Tappable.js';

function SlotBand({ slot, name, position, height, isLifted, onPick, onMore, onDrag }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hex = useShownHex(slot);
  const ink = inkFor(hex);
  return (
    <View
      testID="slot"
      style={[styles.band, isLifted && styles.lifted, { minHeight: height, backgroundColor: hex }]}
    >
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
      <View
        aria-hidden
        testID="drag-handle"
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => void onDrag()}
        style={styles.handle}
      >
        <Icon name="reorder-two-outline" size={26} color={ink} />
      </View>
    </View>
  );
}

export default memo(SlotBand);

const useStyles = themed(({ shadow, size, space }) => ({
  band: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs, userSelect: 'none' },
  lifted: shadow.floating,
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
    justifyContent: 'center',
    touchAction: 'none'
  }
}));
