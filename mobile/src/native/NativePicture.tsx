import FastImage from '@d11/react-native-fast-image';
import { StyleSheet } from 'react-native';
import type { PictureProps } from '../platform/picture';

export function NativePicture({ uri, fit, onError }: PictureProps) {
  return (
    <FastImage
      source={{ uri }}
      resizeMode={fit}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
