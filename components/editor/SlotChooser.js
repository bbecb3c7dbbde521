import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { MAX_SLOTS, MIN_SLOTS } from '../../constants/limits.js';
import { PRO_FEATURES } from '../../constants/proFeatures.js';
import { keepSlots } from '../../hooks/slotActions.js';
import { flash } from '../../hooks/useFlash.js';
import useProGate from '../../hooks/useProGate.js';
import { themed } from '../../hooks/useTheme.js';
import { inkFor } from '../../libs/color/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ColorCaption from '../ColorCaption.js';
import Icon from '../Icon.js';
import Screen from '../Screen.js';
import Tappable from '../Tappable.js';

/** Stands in for the Editor while the draft has more colors than the user may edit. */
export default function SlotChooser({ draft: { slots, paletteId }, names, limit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locked, guard } = useProGate(PRO_FEATURES.slots);
  const [keys, setKeys] = useState(() => slots.slice(0, limit).map(({ key }) => key));
  const facts = { count: slots.length, limit, max: MAX_SLOTS };

  function toggle(key) {
    if (keys.includes(key)) setKeys(keys.filter((other) => other !== key));
    else if (keys.length < limit) setKeys([...keys, key]);
    else flash(t('editor.choose.full', facts), { tone: 'info' });
  }

  const intro = (
    <View style={styles.intro}>
      <AppText role="heading" variant="title">
        {t('editor.choose.title', facts)}
      </AppText>
      <AppText tone="muted">
        {t(locked ? 'editor.choose.free' : 'editor.choose.pro', facts)}{' '}
        {paletteId && t('editor.choose.savedStays')}
      </AppText>
      {locked && (
        <Button
          locked
          variant="secondary"
          label={t(paletteId ? 'editor.choose.renew' : 'editor.choose.getPro', facts)}
          onPress={() => guard(() => {})}
        />
      )}
    </View>
  );

  function renderChoice({ item: { key, hex }, index }) {
    const ink = inkFor(hex);
    const isKept = keys.includes(key);
    return (
      <Tappable
        role="checkbox"
        aria-checked={isKept}
        label={t('detail.openColor', { hex, name: names[index] })}
        onPress={() => toggle(key)}
        style={[styles.choice, { backgroundColor: hex }]}
      >
        <ColorCaption hex={hex} name={names[index]} ink={ink} />
        <Icon name={isKept ? 'checkmark-circle' : 'ellipse-outline'} size={28} color={ink} />
      </Tappable>
    );
  }

  const confirm = (
    <Button
      label={t('editor.choose.confirm', { count: keys.length })}
      disabled={keys.length < MIN_SLOTS}
      onPress={() => keepSlots(keys)}
    />
  );

  return (
    <Screen scroll={false} footer={confirm}>
      <FlatList
        data={slots}
        keyExtractor={({ key }) => String(key)}
        renderItem={renderChoice}
        ListHeaderComponent={intro}
        contentContainerStyle={styles.column}
      />
    </Screen>
  );
}

const useStyles = themed(({ size, space }) => ({
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  intro: { gap: space.sm, padding: space.lg },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm
  }
}));
