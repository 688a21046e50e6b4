import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../theme';

/** Lies on a picture, to show whether tapping it plays. */
export function PlayDisc({ locked = false }: { locked?: boolean }) {
  const Glyph = locked ? Lock : Play;
  return (
    <View style={styles.disc}>
      <Glyph size={15} color={colors.text} fill={locked ? 'none' : colors.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrimLight,
  },
});
