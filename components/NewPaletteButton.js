import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE_SLOTS } from '../constants/limits.js';
import { ROUTES } from '../constants/routes.js';
import { THEMES } from '../constants/theme.js';
import useShowTab from '../hooks/useShowTab.js';
import useStartEditing from '../hooks/useStartEditing.js';
import useStartFromColor from '../hooks/useStartFromColor.js';
import { themed } from '../hooks/useTheme.js';
import { slotsToJoin } from '../libs/palette/index.js';
import IconButton from './IconButton.js';
import ListRow from './ListRow.js';
import PickerSheet from './picker/PickerSheet.js';
import Sheet from './Sheet.js';

/** The round floating button, and the ways to start a palette that it offers. */
export default function NewPaletteButton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const showTab = useShowTab();
  const startEditing = useStartEditing();
  const startFromColor = useStartFromColor();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const ways = [
    ['fresh', 'shuffle', () => startEditing({ slots: slotsToJoin([], FREE_SLOTS, Math.random) })],
    ['photo', 'image-outline', () => showTab(ROUTES.extract)],
    ['color', 'color-fill-outline', () => setSheet('picker')],
    ['import', 'download-outline', () => navigation.navigate(ROUTES.importColors)]
  ];

  return (
    <>
      <IconButton
        filled
        icon="add"
        label={t('editor.start.button')}
        onPress={() => setSheet('ways')}
        style={styles.button}
      />
      <Sheet flush visible={sheet === 'ways'} title={t('editor.start.button')} onClose={close}>
        {ways.map(([way, icon, start]) => (
          <ListRow
            key={way}
            icon={icon}
            title={t(`editor.start.${way}`)}
            detail={t(`editor.start.${way}Detail`)}
            onPress={() => {
              close();
              start();
            }}
          />
        ))}
      </Sheet>
      <PickerSheet
        visible={sheet === 'picker'}
        hex={THEMES.light.colors.accent}
        onClose={close}
        onConfirm={(hex) => {
          close();
          startFromColor({ hex });
        }}
      />
    </>
  );
}

const useStyles = themed(({ shadow, size, space }) => ({
  button: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    width: size.fab,
    height: size.fab,
    ...shadow.floating
  }
}));
