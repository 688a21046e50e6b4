import type { WatchReply } from '@afterglow/core/watch/protocol';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { askPhone, offersRetry } from './ask-phone';
import { Heading, MainButton, Tile, Waiting } from './parts';

/** The phone's answer to a button: a confirmation, a choice or a problem. */
export function Dialog({ target: first, onBack }: { target: string; onBack(): void }) {
  const [{ target, reply }, setExchange] = useState<{ target: string; reply?: WatchReply }>({
    target: first,
  });
  useEffect(() => {
    if (!reply) void askPhone(target).then((reply) => setExchange({ target, reply }));
  }, [target, reply]);
  const send = (target: string) => setExchange({ target });

  return (
    <section className="page" role="dialog" aria-label={reply?.title ?? 'Asking your phone'}>
      <header>
        <button aria-label="Close" onClick={onBack}>
          <X size={16} strokeWidth={2.75} />
        </button>
      </header>
      {reply ? <Heading reply={reply} /> : <Waiting />}
      {reply?.tone === 'success' && <MainButton label="Done" onTap={onBack} />}
      {reply && offersRetry(reply) && <MainButton label="Retry" onTap={() => send(target)} />}
      {reply?.rows.map((row) => (
        <Tile key={row.target} row={row} onTap={send} />
      ))}
    </section>
  );
}
