import type { Picture } from '@zestover/core';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { colours, corners, layout, space } from '../styles/theme';
import { FoodPicture, Watermark } from './FoodPicture';

const PLACEHOLDER_SIZES = { thumbnail: 38, card: 72, hero: 104 };
export type FrameSize = keyof typeof PLACEHOLDER_SIZES;

interface Props {
  size: FrameSize;
  uri?: string;
  /** Lies under the image, so it shows until that has loaded, and if it never does. */
  placeholder: Picture;
  tag?: ReactNode;
}

export function FramedImage({ size, uri, placeholder, tag }: Props) {
  return (
    <View style={[styles.frame, styles[size]]}>
      {size !== 'thumbnail' && <Watermark picture={placeholder} />}
      <FoodPicture picture={placeholder} size={PLACEHOLDER_SIZES[size]} />
      {uri && <Image aria-hidden testID="framed-image" source={{ uri }} style={StyleSheet.absoluteFill} />}
      {tag}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...layout.centred, gap: space.sm, overflow: 'hidden', backgroundColor: colours.mintWash },
  thumbnail: { width: 64, height: 64, borderRadius: corners.row },
  card: {
    flexDirection: 'row',
    aspectRatio: 2.5,
    width: '100%',
    padding: space.md,
    borderRadius: corners.row,
  },
  hero: { height: 220, borderRadius: corners.hero },
});
