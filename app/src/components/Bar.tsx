import { StyleSheet, View } from 'react-native';
import { colours, corners, type Colour } from '../styles/theme';

/** Only a picture: the figure that it shows always stands beside it in words. */
export function Bar({ share, colour = 'mint' }: { share: number; colour?: Colour }) {
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          { width: `${Math.min(1, share || 0) * 100}%`, backgroundColor: colours[colour] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 8, borderRadius: corners.round, backgroundColor: colours.hairline },
  fill: { height: '100%', borderRadius: corners.round },
});
