import { StyleSheet } from 'react-native';

/** Two buttons in a wrapping row. The first takes the spare room, so that such rows line up. */
export const buttonPair = StyleSheet.create({
  first: { flexGrow: 1000 },
  second: { flexGrow: 1, minWidth: 132 },
});
