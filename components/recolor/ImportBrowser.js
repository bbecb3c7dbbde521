import { useTranslation } from 'react-i18next';
import { PRO_FEATURES } from '../../constants/proFeatures.js';
import useArtworkImports from '../../hooks/useArtworkImports.js';
import useArtworkLoader from '../../hooks/useArtworkLoader.js';
import useProGate from '../../hooks/useProGate.js';
import { MAX_FILE_MEGABYTES, MAX_SOURCE_COLORS } from '../../libs/svg/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import EmptyState from '../EmptyState.js';
import Loading from '../Loading.js';
import Notice from '../Notice.js';
import Screen from '../Screen.js';
import ImportList from './ImportList.js';
import ImportProgress from './ImportProgress.js';
import RecolorIntro from './RecolorIntro.js';

function ImportStatus({ loading, failure }) {
  const { t } = useTranslation();
  if (loading) return <ImportProgress {...loading} />;
  if (failure) {
    const { fileName, error } = failure;
    const getText = (field) =>
      t([`recolor.errors.${error?.code}.${field}`, `recolor.errors.unreadable.${field}`], {
        ...error?.details,
        name: fileName
      });
    return <Notice tone="error" title={getText('title')} message={getText('message')} />;
  }
  return (
    <AppText variant="caption" tone="muted" centered>
      {t('recolor.intro.limits', { megabytes: MAX_FILE_MEGABYTES, colors: MAX_SOURCE_COLORS })}
    </AppText>
  );
}

/** Imports a new SVG file or reopens a stored one, then calls `onLoad({ record, artwork })`. */
export default function ImportBrowser({ palette, onLoad }) {
  const { t } = useTranslation();
  const { locked, guard } = useProGate(PRO_FEATURES.recolor);
  const { status, records, reloadImports, removeImport } = useArtworkImports();
  const { loading, failure, importFile, reopenImport, cancelLoading } = useArtworkLoader(
    palette,
    onLoad
  );

  // Cancelling first prevents a load in progress from reopening the removed import.
  function handleRemove(id) {
    cancelLoading();
    return removeImport(id);
  }

  const emptyStates = {
    loading: <Loading />,
    ready: <RecolorIntro slotColors={palette.slotColors} />,
    failed: (
      <EmptyState
        icon="alert-circle-outline"
        title={t('recolor.imports.loadFailed')}
        action={{ label: t('common.retry'), onPress: reloadImports }}
      />
    )
  };

  const footer = (
    <>
      <ImportStatus loading={loading} failure={failure} />
      {loading ? (
        <Button variant="secondary" label={t('common.cancel')} onPress={cancelLoading} />
      ) : (
        <Button
          icon="document-outline"
          label={t('recolor.import')}
          locked={locked}
          onPress={() => guard(importFile)}
        />
      )}
    </>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <ImportList
        records={records}
        emptyState={emptyStates[status]}
        locked={locked}
        onOpen={(record) => guard(() => reopenImport(record))}
        onRemove={handleRemove}
      />
    </Screen>
  );
}
