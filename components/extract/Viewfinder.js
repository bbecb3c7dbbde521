import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { flash } from '../../hooks/useFlash.js';
import { themed } from '../../hooks/useTheme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import Screen from '../Screen.js';
import Tappable from '../Tappable.js';

/** The live camera. `onPhoto` receives the URI of the captured photo. */
export default function Viewfinder({ onPhoto, onFailure }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const camera = useRef(null);
  // A link can open another screen over this one, which must turn the camera and its torch off.
  const isFocused = useIsFocused();
  const [isReady, setReady] = useState(false);
  const [isTaking, setTaking] = useState(false);
  const [isFront, setFront] = useState(false);
  const [isTorchOn, setTorchOn] = useState(false);

  async function takePhoto() {
    setTaking(true);
    try {
      const { uri } = await camera.current.takePictureAsync();
      // The user may have left while the shutter was open.
      if (camera.current) onPhoto(uri);
    } catch {
      flash(t('extract.camera.missed'), { tone: 'error' });
      setTaking(false);
    }
  }

  const controls = (
    <>
      <AppText variant="caption" tone="muted" centered>
        {t('extract.camera.tip')}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          label={t('extract.camera.light')}
          role="switch"
          aria-checked={isTorchOn}
          tone={isTorchOn ? 'accent' : 'text'}
          disabled={isFront}
          onPress={() => setTorchOn(!isTorchOn)}
          style={styles.side}
        />
        <Tappable
          label={t('extract.camera.take')}
          disabled={!isReady || isTaking}
          onPress={takePhoto}
          style={styles.shutter}
        >
          <View style={styles.shutterCore} />
        </Tappable>
        <IconButton
          icon="camera-reverse-outline"
          label={t('extract.camera.flip')}
          onPress={() => {
            setFront(!isFront);
            setTorchOn(false);
          }}
          style={styles.side}
        />
      </View>
    </>
  );

  return (
    <Screen scroll={false} footer={controls}>
      {isFocused && (
        <CameraView
          ref={camera}
          facing={isFront ? 'front' : 'back'}
          enableTorch={isTorchOn}
          onCameraReady={() => setReady(true)}
          onMountError={onFailure}
          style={styles.camera}
        />
      )}
    </Screen>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  camera: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: space.sm
  },
  side: { backgroundColor: colors.sunken },
  shutter: {
    width: 72,
    height: 72,
    padding: space.xs,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.round
  },
  shutterCore: { flex: 1, backgroundColor: colors.accent, borderRadius: radius.round }
}));
