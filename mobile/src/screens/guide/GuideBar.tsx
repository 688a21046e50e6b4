import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pinned } from '../../components/Text';
import { TopBar } from '../../components/TopBar';
import { useIsLowScreen } from '../../hooks/useIsLowScreen';
import { space } from '../../theme';

type Props = ComponentProps<typeof TopBar> & { days?: ReactNode };

/** The top bar with the choice of day, which moves up into it on a low screen. */
export function GuideBar({ days, children, ...bar }: Props) {
  const low = useIsLowScreen();
  return (
    <Pinned>
      <TopBar {...bar}>
        {low && <View style={styles.inBar}>{days}</View>}
        {children}
      </TopBar>
      {!low && days && <View style={styles.underBar}>{days}</View>}
    </Pinned>
  );
}

const styles = StyleSheet.create({ inBar: { flex: 4 }, underBar: { paddingVertical: space.xs } });
