import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/Button.js';
import EmptyState from '../components/EmptyState.js';
import Viewfinder from '../components/extract/Viewfinder.js';
import Loading from '../components/Loading.js';
import Screen from '../components/Screen.js';
import useCameraAccess from '../hooks/useCameraAccess.js';
import { choosePhoto, openPhoto } from '../hooks/useExtraction.js';
import useSettingsAction from '../hooks/useSettingsAction.js';

export default function CameraScreen({ navigation }) {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const settingsAction = useSettingsAction();
  const [hasFailed, setFailed] = useState(false);

  function goBackAndRun(action) {
    navigation.goBack();
    action();
  }

  if (access === 'granted' && !hasFailed) {
    return (
      <Viewfinder
        onPhoto={(uri) => goBackAndRun(() => openPhoto(uri))}
        onFailure={() => setFailed(true)}
      />
    );
  }

  const problem = access === 'denied' ? 'denied' : 'failed';
  const retryAction = { label: t('common.retry'), onPress: () => setFailed(false) };
  return (
    <Screen>
      {access === 'pending' ? (
        <Loading label={t('extract.camera.asking')} />
      ) : (
        <EmptyState
          icon="camera-outline"
          title={t(`extract.camera.${problem}.title`)}
          message={t(`extract.camera.${problem}.message`)}
          action={{ ...(problem === 'denied' ? settingsAction : retryAction), variant: 'primary' }}
        >
          <Button
            label={t('extract.camera.chooseInstead')}
            variant="plain"
            onPress={() => goBackAndRun(choosePhoto)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
