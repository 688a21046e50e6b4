import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/layout';
import { space } from '../../theme';
import { AfterPicture } from './AfterPicture';
import { Timeline } from './Timeline';
import { LiveButton, LiveTransport, RestartButton } from './timeshiftButtons';
import type { Viewing } from './tuning/viewing';
import { usePicture } from './usePicture';

/** The timeline and its buttons, always at hand under the small video. */
export function Deck({ viewing }: { viewing: Viewing }) {
  const picture = usePicture(viewing);
  return (
    <Column gap={space.sm}>
      <Timeline viewing={viewing} picture={picture} />
      <AfterPicture>
        <Row gap={0} style={styles.buttons}>
          <Row grow style={styles.side}>
            <RestartButton viewing={viewing} picture={picture} />
          </Row>
          <LiveTransport viewing={viewing} picture={picture} />
          <Row grow style={[styles.side, styles.end]}>
            <LiveButton viewing={viewing} picture={picture} />
          </Row>
        </Row>
      </AfterPicture>
    </Column>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  side: { minWidth: 76 },
  end: { justifyContent: 'flex-end' },
});
