import type { Title } from '@afterglow/core/catalogue/contract';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Artwork } from '../../components/Artwork';
import { Shade } from '../../components/Shade';
import { colors } from '../../theme';

const FADE = [
  { offset: 0.35, opacity: 0 },
  { offset: 0.5, opacity: 0.18 },
  { offset: 0.7, opacity: 0.72 },
  { offset: 1, opacity: 1 },
];

/** A title's wide picture, darkening downward so that text can stand on it. */
export function Backdrop({ title, style }: { title: Title; style: StyleProp<ViewStyle> }) {
  return (
    <Artwork url={title.backdropUrl || title.posterUrl} name="" style={[styles.frame, style]}>
      <Shade stops={FADE} height="101%" />
    </Artwork>
  );
}

const styles = StyleSheet.create({ frame: { backgroundColor: colors.tile } });
