import type { WatchReply } from '@afterglow/core/watch/protocol';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { askPhone, extend, offersRetry } from './ask-phone';
import { Dialog } from './Dialog';
import { Heading, MainButton, Tile, Waiting } from './parts';

/** Fetches as many rows as were shown, so that the list stays where the wearer left it. */
async function askForPage(target: string, rowsShown = 0) {
  let page = await askPhone(target);
  while (page.more && page.rows.length < rowsShown) page = await extend(page, page.more);
  return page;
}

function EndOfList({ onReached }: { onReached(): void }) {
  const end = useRef<HTMLDivElement>(null);
  const reached = useEffectEvent(onReached);
  useEffect(() => {
    const observer = new IntersectionObserver((entries) => {
      // A busy page gets several changes in one call.
      if (entries.some((entry) => entry.isIntersecting)) reached();
    });
    if (end.current) observer.observe(end.current);
    return () => observer.disconnect();
  }, []);
  return (
    <div ref={end}>
      <Waiting />
    </div>
  );
}

/** Draws what the phone gives for `target`, under the page or dialog that a tap has opened. */
export function Page({ target, onBack }: { target: string; onBack?(): void }) {
  const [page, setPage] = useState<WatchReply>();
  const [above, setAbove] = useState<{ View: typeof Dialog; target: string }>();
  useEffect(() => {
    if (!page) void askForPage(target).then(setPage);
  }, [page, target]);

  function comeBack() {
    setAbove(undefined);
    void askForPage(target, page?.rows.length).then(setPage);
  }

  const isBareList = page?.tone === 'plain' && !page.text;
  const more = page?.more;
  return (
    <>
      <section className="page" hidden={!!above}>
        <header>
          {onBack && (
            <button aria-label="Back" onClick={onBack}>
              <ChevronLeft size={18} strokeWidth={2.75} />
            </button>
          )}
          {isBareList && <h1>{page.title}</h1>}
        </header>
        {page ? !isBareList && <Heading reply={page} /> : <Waiting />}
        {page?.rows.map((row) => {
          const View = row.look === 'channel' || row.look === 'program' ? Page : Dialog;
          return <Tile key={row.target} row={row} onTap={(target) => setAbove({ View, target })} />;
        })}
        {more && <EndOfList key={more} onReached={() => extend(page, more).then(setPage)} />}
        {page && offersRetry(page) && <MainButton label="Retry" onTap={() => setPage(undefined)} />}
      </section>
      {above && <above.View target={above.target} onBack={comeBack} />}
    </>
  );
}
