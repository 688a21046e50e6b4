import { switchNetwork } from '../phone/browserNetwork';
import { useConnection, useDevState } from './conditions';
import { Section } from './Section';
import { Segmented } from './Segmented';

export function NetworkSection() {
  const { state, change } = useDevState();
  return (
    <Section title="Network">
      <Segmented
        label="Place"
        options={{ Home: 'home', Away: 'away' }}
        value={state?.network}
        onChange={(network) => change({ network })}
      />
      <Segmented
        label="Connection"
        options={{ 'Wi-Fi': 'wifi', Cellular: 'cellular', Airplane: 'none' }}
        value={useConnection()}
        onChange={switchNetwork}
      />
    </Section>
  );
}
