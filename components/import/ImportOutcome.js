import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_SLOTS } from '../../constants/limits.js';
import { PRO_FEATURES } from '../../constants/proFeatures.js';
import useProGate from '../../hooks/useProGate.js';
import useRefusalText from '../../hooks/useRefusalText.js';
import AppText from '../AppText.js';
import ListRow from '../ListRow.js';
import Loading from '../Loading.js';
import Notice from '../Notice.js';
import Panel from '../Panel.js';

const SOURCE_ICONS = { text: 'text-outline', links: 'link-outline', files: 'document-outline' };

function WhatWorks() {
  const { t } = useTranslation();
  return (
    <Panel flush>
      {Object.entries(SOURCE_ICONS).map(([id, icon]) => (
        <ListRow
          key={id}
          icon={icon}
          title={t(`handoff.import.sources.${id}.title`)}
          detail={t(`handoff.import.sources.${id}.detail`)}
        />
      ))}
    </Panel>
  );
}

/** What stands over the found colors: their count and notes, or why there are none. */
export default function ImportOutcome({ source: { found, error, file, isReading }, choice }) {
  const { t } = useTranslation();
  const { locked, guard } = useProGate(PRO_FEATURES.slots);
  const refusal = useRefusalText(error);

  if (isReading) return <Loading />;
  // Half-typed text is not yet a mistake.
  if (error) return <Notice tone={file ? 'error' : 'warning'} message={refusal} />;
  if (!found) return <WhatWorks />;
  if (found.colors.length === 0)
    return <Notice tone="error" message={t('handoff.refusals.emptyPalette')} />;

  const upgrade = {
    label: t('handoff.import.moreSlots', { max: MAX_SLOTS }),
    locked,
    onPress: () => guard(() => {})
  };
  return (
    <>
      <View aria-live="polite" collapsable={false}>
        <AppText role="heading" variant="heading">
          {t('handoff.import.found', { count: found.colors.length })}
        </AppText>
        <AppText variant="caption" tone="muted">
          {[found.title, t(`handoff.import.formats.${found.format}`)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {found.notes.map(({ code, ...note }) => (
        <Notice key={code} tone="warning" message={t(`handoff.import.notes.${code}`, note)} />
      ))}
      {choice.isOverLimit && (
        <Notice
          message={t('handoff.import.overLimit', { limit: choice.slotLimit })}
          action={locked && upgrade}
        />
      )}
    </>
  );
}
