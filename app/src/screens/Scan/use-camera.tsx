import { CameraView, useCameraPermissions } from 'expo-camera';
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../hooks/contexts';
import { commonWords } from '../../i18n/common';
import { cameraWords } from '../../i18n/scan';
import { useClock } from '../../store/clock';
import type { Obstacle } from './use-scan-allowance';

const JPEG_QUALITY = 0.7;

export async function chooseFromGallery() {
  const { assets } = await launchImageLibraryAsync({
    quality: JPEG_QUALITY,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.[0];
}

export function useCamera(isWanted: boolean) {
  const { links } = useDevice();
  const [permission, askPermission, checkPermission] = useCameraPermissions({ get: false });
  const [state, setState] = useState<'starting' | 'ready' | 'shooting' | 'broken'>('starting');
  const view = useRef<CameraView>(null);

  // The cook may have allowed the camera in the phone's settings while away.
  const returns = useClock((clock) => clock.returns);
  useEffect(() => void checkPermission(), [checkPermission, returns]);

  const shouldAsk = isWanted && permission?.status === 'undetermined';
  useEffect(() => {
    if (shouldAsk) void askPermission();
  }, [shouldAsk, askPermission]);

  function findObstacle(): Obstacle | undefined {
    if (permission?.status === 'denied') {
      const action = { label: commonWords.openSettings, onPress: links.openSettings };
      return {
        picture: 'camera',
        title: cameraWords.cameraOff,
        message: cameraWords.cameraOffDetail,
        action,
      };
    }
    if (state === 'broken')
      return { picture: 'camera', title: cameraWords.cameraBroken, message: cameraWords.cameraBrokenDetail };
  }

  return {
    isReady: state === 'ready',
    obstacle: findObstacle(),
    preview: isWanted && permission?.granted && (
      <CameraView
        ref={view}
        style={StyleSheet.absoluteFill}
        onCameraReady={() => setState('ready')}
        onMountError={() => setState('broken')}
      />
    ),
    async shoot() {
      setState('shooting');
      try {
        return await view.current?.takePictureAsync({ quality: JPEG_QUALITY, imageType: 'jpg' });
      } finally {
        setState('ready');
      }
    },
  };
}
