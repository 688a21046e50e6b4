import { BrandMark } from '../../../mobile/src/components/BrandMark';
import { ClockSection } from './ClockSection';
import { DecodersSection } from './DecodersSection';
import { FaultsSection } from './FaultsSection';
import { LoginsSection } from './LoginsSection';
import { MailboxSection } from './MailboxSection';
import { NetworkSection } from './NetworkSection';
import './panel.css';
import { useDevRoute } from './useDevRoute';

export function Panel() {
  const { isError } = useDevRoute('/state');
  return (
    <aside className="panel" aria-label="Control panel">
      <header className="row">
        <BrandMark size={26} />
        <h1>Afterglow</h1>
        {isError ? (
          <span role="alert">The backend has stopped</span>
        ) : (
          <span className="hint">Control panel</span>
        )}
      </header>
      <NetworkSection />
      <LoginsSection />
      <MailboxSection />
      <ClockSection />
      <DecodersSection />
      <FaultsSection />
    </aside>
  );
}
