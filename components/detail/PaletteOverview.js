import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useSubjectActions from '../../hooks/useSubjectActions.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import HealthPanel from '../health/HealthPanel.js';
import Panel from '../Panel.js';
import SyncBadge from '../SyncBadge.js';
import AddToCollectionRow from './AddToCollectionRow.js';
import PaletteActions from './PaletteActions.js';
import PaletteNotices from './PaletteNotices.js';
import SwatchList from './SwatchList.js';
import ToolButtons from './ToolButtons.js';

export default function PaletteOverview({ subject, params }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { applySlots } = useSubjectActions(subject);
  const { title, slots, palette, entry } = subject;
  const standing = palette
    ? t('detail.edited', { date: new Date(palette.updatedAt) })
    : t(entry ? 'detail.fromLibrary' : 'detail.notSaved');
  // False in the first render only, so that the swatches do not wait for the lower panels.
  const showsLowerPanels = useDeferredValue(true, false);

  return (
    <>
      {palette && <PaletteNotices palette={palette} />}
      <SwatchList slots={slots}>
        <AppText variant="heading">{title}</AppText>
        <View style={styles.standing}>
          <AppText variant="caption" tone="muted">
            {standing}
          </AppText>
          {palette && <SyncBadge record={palette} />}
        </View>
      </SwatchList>
      <ToolButtons params={params} />
      {showsLowerPanels && (
        <>
          <HealthPanel slots={slots} onAccept={applySlots} />
          <Panel flush>
            <AddToCollectionRow subject={subject} />
            {palette && <PaletteActions palette={palette} />}
          </Panel>
        </>
      )}
    </>
  );
}

const useStyles = themed(({ space }) => ({
  standing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm
  }
}));
