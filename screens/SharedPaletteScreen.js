import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState.js';
import Screen from '../components/Screen.js';
import { ROUTES } from '../constants/routes.js';
import useRefusalText from '../hooks/useRefusalText.js';
import useShowTab from '../hooks/useShowTab.js';
import { makeSlot } from '../libs/palette/index.js';
import { attempt, readLinkQuery } from '../libs/swatches/index.js';

/** Where a smalt:// link lands. A sound one goes straight on to Detail, as an unsaved palette. */
export default function SharedPaletteScreen({ navigation, route }) {
  const { t } = useTranslation();
  const showTab = useShowTab();
  const { found, error } = useMemo(() => attempt(readLinkQuery, route.params), [route.params]);
  const reason = useRefusalText(error);

  useEffect(() => {
    if (!found) return;
    const title = found.title ?? t('common.screens.sharedPalette');
    const slots = found.colors.map(({ hex }) => makeSlot(hex));
    navigation.replace(ROUTES.detail, { unsaved: { title, slots } });
  }, [found, navigation, t]);

  return (
    <Screen>
      {error && (
        <EmptyState
          icon="unlink"
          title={t('handoff.link.broken')}
          message={t('handoff.link.ask', { reason })}
          action={{ label: t('handoff.link.explore'), onPress: () => showTab(ROUTES.explore) }}
        />
      )}
    </Screen>
  );
}
