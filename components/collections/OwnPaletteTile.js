import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes.js';
import { hexesOf } from '../../libs/palette/index.js';
import PaletteTile from '../PaletteTile.js';
import SyncBadge from '../SyncBadge.js';

function OwnPaletteTile({ palette, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const detail = t('common.colorCount', { count: palette.slots.length });
  return (
    <PaletteTile
      testID="own-palette"
      hexes={hexesOf(palette.slots)}
      title={palette.title}
      detail={detail}
      label={[palette.title, detail, t(`sync.states.${palette.syncState}`)].join(', ')}
      badge={<SyncBadge record={palette} iconOnly />}
      action={action}
      onPress={() => navigation.navigate(ROUTES.detail, { paletteId: palette.id })}
    />
  );
}

export default memo(OwnPaletteTile);
