import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Column, Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { WaitingCard } from '../../components/WaitingCard';
import { addWords } from '../../i18n/fridge';
import { cameraWords, dishWords } from '../../i18n/scan';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toast';
import { colours, corners, layout, space } from '../../styles/theme';
import { useWaysToAdd } from '../Fridge/use-ways-to-add';
import { chooseFromGallery, useCamera } from './use-camera';
import { useScan } from './use-scan';
import { useScanAllowance } from './use-scan-allowance';

export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>) {
  const { kind } = route.params;
  const { bottom } = useSafeAreaInsets();
  const { manual } = useWaysToAdd();
  const { scansLeft, block } = useScanAllowance(kind);
  const { failure, ...scan } = useScan(kind);
  const isFocused = useIsFocused();
  const camera = useCamera(isFocused && !block);

  function scanFrom(source: () => Promise<{ uri: string } | undefined>) {
    source().then(
      (photo) => photo && scan.start(photo.uri),
      () => showToast(cameraWords.noPhoto),
    );
  }

  const otherWay = {
    fridge: {
      icon: 'create-outline',
      label: cameraWords.byHand,
      onPress: () => navigation.replace('Picker'),
    },
    receipt: { icon: 'create-outline', label: cameraWords.byHand, onPress: manual.onPress },
    dish: {
      icon: 'time-outline',
      label: dishWords.history,
      onPress: () => navigation.replace('DishHistory'),
    },
  } as const;

  const obstacle = scan.isRunning ? undefined : (block ?? failure ?? camera.obstacle);

  return (
    <Screen title={addWords[kind].title} colour="panel">
      {isFocused && <StatusBar style="light" />}
      <Column grow gap="lg" style={[styles.page, { paddingBottom: bottom + space.section }]}>
        <View style={styles.preview}>
          {camera.preview}
          {scan.input && <Image aria-hidden source={{ uri: scan.input }} style={StyleSheet.absoluteFill} />}
          <ScrollView contentContainerStyle={[styles.overlay, Boolean(scan.input) && styles.dimmed]}>
            {scansLeft !== undefined && (block || !camera.obstacle) && (
              <Tag look="zest" label={cameraWords.left(scansLeft)} />
            )}
            {scan.isRunning && <WaitingCard message={cameraWords.reading[kind]} onCancel={scan.cancel} />}
            {obstacle && (
              <Card style={styles.obstacle}>
                <EmptyState {...obstacle}>
                  <Button small look="link" {...otherWay[kind]} />
                </EmptyState>
              </Card>
            )}
          </ScrollView>
        </View>
        {!block && (
          <>
            {!camera.obstacle && (
              <Text preset="small" colour="onPanel" centred>
                {cameraWords.hints[kind]}
              </Text>
            )}
            <Row style={styles.controls}>
              <IconButton
                size={52}
                look="dark"
                icon="images-outline"
                label={cameraWords.gallery}
                disabled={scan.isRunning}
                onPress={() => scanFrom(chooseFromGallery)}
              />
              {failure ? (
                <IconButton
                  size={72}
                  look="mint"
                  icon="camera-reverse"
                  label={cameraWords.newPhoto}
                  onPress={scan.cancel}
                />
              ) : (
                <IconButton
                  size={72}
                  look="mint"
                  icon="camera"
                  label={cameraWords.shutter}
                  disabled={!camera.isReady || scan.isRunning}
                  onPress={() => scanFrom(camera.shoot)}
                />
              )}
              <IconButton size={52} look="dark" {...otherWay[kind]} />
            </Row>
          </>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { ...layout.column, paddingHorizontal: space.lg },
  preview: { flex: 1, overflow: 'hidden', borderRadius: corners.hero, backgroundColor: colours.panelRaised },
  overlay: { flexGrow: 1, alignItems: 'center', gap: space.md, padding: space.lg },
  dimmed: { backgroundColor: colours.scrim },
  obstacle: { width: '100%', maxWidth: 400, marginVertical: 'auto', padding: space.xs },
  controls: { justifyContent: 'space-evenly' },
});
