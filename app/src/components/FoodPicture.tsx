import { findFood, isHouseholdGood, type Picture } from '@zestover/core';
import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { corners, disc, type Colour } from '../styles/theme';
import { PICTURE_FILES } from './picture-files';

export function pictureOf({ name, leftoverOf }: { name: string; leftoverOf?: unknown }): Picture {
  if (leftoverOf) return 'takeout-box';
  return findFood(name)?.picture ?? (isHouseholdGood(name) ? 'soap' : 'fork-and-knife-with-plate');
}

export const FoodPicture = memo(function FoodPicture({ picture, size }: { picture: Picture; size: number }) {
  return (
    <Image
      aria-hidden
      source={PICTURE_FILES[picture]}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
});

export function FoodDisc({
  picture,
  size = 44,
  colour = 'page',
}: {
  picture?: Picture;
  size?: number;
  colour?: Colour;
}) {
  return (
    <View style={disc(size, colour)}>
      {picture && <FoodPicture picture={picture} size={Math.round(size * 0.64)} />}
    </View>
  );
}

/** A large, faint, tilted copy of a picture, bleeding off its card's lower right corner. */
export const Watermark = memo(function Watermark({ picture }: { picture: Picture }) {
  return (
    <View style={styles.clip}>
      <Image aria-hidden source={PICTURE_FILES[picture]} fadeDuration={0} style={styles.watermark} />
    </View>
  );
});

const styles = StyleSheet.create({
  clip: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: corners.card,
    pointerEvents: 'none',
  },
  watermark: {
    position: 'absolute',
    right: -18,
    bottom: -30,
    width: 112,
    height: 112,
    opacity: 0.08,
    transform: [{ rotate: '-15deg' }],
  },
});
