import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../app/services';
import type { PictureProps } from '../platform/picture';
import { regainedContact, useSession } from '../store/session';
import { colors, standInFills, type TypeVariant } from '../theme';
import { Text } from './Text';

interface Props {
  /** A path on the backend, a full address, or empty when there is no picture. */
  url: string;
  /** Its initials stand in for a missing picture. */
  name: string;
  fit?: PictureProps['fit'];
  initialsVariant?: TypeVariant;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture. */
  children?: ReactNode;
}

function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\p{N}]+/gu) ?? [];
  const letters = words.length === 1 ? [...words.join('')] : words.map((word) => [...word][0]);
  return letters.slice(0, 2).join('').toUpperCase();
}

/** The same name always gets the same colour, so that it can be found again at a glance. */
function fillFor(name: string) {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return { backgroundColor: standInFills[sum % standInFills.length] };
}

export function Artwork({
  url,
  name,
  fit = 'cover',
  initialsVariant = 'title',
  style,
  children,
}: Props) {
  const { Picture, backendUrl } = useServices().device;
  // Lists recycle rows, so a failure is remembered by its address.
  const [failedUrl, setFailedUrl] = useState('');
  useEffect(() => {
    if (!failedUrl) return;
    return useSession.subscribe((now, before) => {
      if (regainedContact(now, before)) setFailedUrl('');
    });
  }, [failedUrl]);
  const hasPicture = !!url && url !== failedUrl;
  return (
    <View style={[styles.frame, !hasPicture && !!name && fillFor(name), style]}>
      {hasPicture ? (
        <Picture
          uri={url.startsWith('/') ? backendUrl + url : url}
          fit={fit}
          onError={() => setFailedUrl(url)}
        />
      ) : (
        <Text aria-hidden variant={initialsVariant} color={colors.soft} allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
});
