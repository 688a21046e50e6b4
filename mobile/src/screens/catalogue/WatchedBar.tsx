import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { usePosition, watchedFraction } from '../../store/positions';
import { colors } from '../../theme';

/** Lies along the bottom of a picture, to show how much of an unfinished title has been seen. */
export function WatchedBar({ titleId }: { titleId: string }) {
  const position = usePosition(titleId);
  return position && <ProgressBar fraction={watchedFraction(position)} style={styles.bar} />;
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.scrimLight },
});
