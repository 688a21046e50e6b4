import { DAY, HOUR, MINUTE, SECOND } from '@afterglow/core/time';
import { format } from 'date-fns';
import { useDevState } from './conditions';
import { Section } from './Section';

/** The last two outlast a rental and a download's licence. */
const JUMPS = {
  '+5 min': 5 * MINUTE,
  '+1 h': HOUR,
  '+48 h': 48 * HOUR + MINUTE,
  '+31 days': 31 * DAY,
};

export function ClockSection() {
  const { state, now, change } = useDevState();
  const offset = state?.clockOffsetSec ?? 0;
  return (
    <Section title="Clock" status={format(now, 'EEE d MMM y, HH:mm:ss')}>
      <div className="row stretch">
        {Object.entries(JUMPS).map(([name, jump]) => (
          <button key={name} onClick={() => change({ clockOffsetSec: offset + jump / SECOND })}>
            {name}
          </button>
        ))}
        <button disabled={offset === 0} onClick={() => change({ clockOffsetSec: 0 })}>
          Reset
        </button>
      </div>
    </Section>
  );
}
