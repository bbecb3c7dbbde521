import { useTranslation } from 'react-i18next';
import EmptyState from '../components/EmptyState.js';
import Loading from '../components/Loading.js';
import Screen from '../components/Screen.js';
import SubjectFallback from '../components/SubjectFallback.js';
import SceneStudio from '../components/visualizer/SceneStudio.js';
import useSubject from '../hooks/useSubject.js';
import useTypefaces from '../hooks/useTypefaces.js';
import { tidyText } from '../libs/text/index.js';

export default function VisualizerScreen({ route: { params } }) {
  const { t } = useTranslation();
  const subject = useSubject(params);
  const { status, faces, retry } = useTypefaces();

  if (subject.status !== 'ready') return <SubjectFallback subject={subject} />;
  if (status === 'ready') {
    const title = tidyText(subject.title ?? '') || t('visualizer.untitled');
    return <SceneStudio title={title} slots={subject.slots} faces={faces} />;
  }
  return (
    <Screen>
      {status === 'failed' ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t('visualizer.failed.title')}
          message={t('visualizer.failed.message')}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      ) : (
        <Loading label={t('visualizer.loading')} />
      )}
    </Screen>
  );
}
