import { SECOND } from '@afterglow/core/time';
import { CHANNELS } from '../../schedule/channels';
import { useDevState } from './conditions';
import { Section } from './Section';
import { Segmented } from './Segmented';

const DELAYS = { Normal: 0, Slow: 2 * SECOND, 'Times out': 12 * SECOND };

export function FaultsSection() {
  const { state, change } = useDevState();
  return (
    <Section title="Faults">
      <div className="field">
        Backend
        <Segmented
          label="Backend"
          options={DELAYS}
          value={state?.delayMs}
          onChange={(delayMs) => change({ delayMs })}
        />
      </div>
      <label className="field">
        Cut feed
        <select
          value={state?.cutChannel ?? ''}
          onChange={({ target }) => change({ cutChannel: Number(target.value) || null })}
        >
          <option value="">None</option>
          {CHANNELS.map(({ number, name }) => (
            <option key={number} value={number}>
              {number} · {name}
            </option>
          ))}
        </select>
      </label>
    </Section>
  );
}
