import { FIRST_PAGE } from '@afterglow/core/watch/protocol';
import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { BrandMark } from '../../../mobile/src/components/BrandMark';
import { formatDate, formatTime } from '../../../mobile/src/i18n/format';
import { followDevClock } from '../dev-clock';
import { wrist } from './ask-phone';
import { Page } from './Page';

/** A watch leaves out AM and PM. */
const DAY_PERIOD = /^\D+|\D+$/g;

function Watch() {
  const [appOpen, setAppOpen] = useState(false);
  const [now, setNow] = useState(Date.now);
  useEffect(() => followDevClock(setNow), []);

  return (
    <>
      <div className="strap">
        <div className="case">
          <button className="crown" aria-label="Crown" onClick={() => setAppOpen(!appOpen)} />
          <div className={appOpen ? 'screen' : 'screen dial'}>
            {!appOpen && <small>{formatDate(now)}</small>}
            <time>{formatTime(now).replace(DAY_PERIOD, '')}</time>
            {appOpen ? (
              <Page target={FIRST_PAGE} />
            ) : (
              <button className="tile" onClick={() => setAppOpen(true)}>
                <span className="symbols">
                  <BrandMark size={30} />
                </span>
                <b>Afterglow</b>
                <small>Tap to open</small>
              </button>
            )}
          </div>
        </div>
      </div>
      <label className="range">
        <input
          type="checkbox"
          role="switch"
          onChange={({ target }) => (wrist.inRange = !target.checked)}
        />
        Out of range
      </label>
    </>
  );
}

createRoot(document.getElementById('watch')!).render(<Watch />);
