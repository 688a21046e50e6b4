import type { WatchReply, WatchRow } from '@afterglow/core/watch/protocol';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Tv from 'lucide-react-native/icons/tv';
import Undo from 'lucide-react-native/icons/undo-2';

const SYMBOLS = {
  record: CircleDot,
  series: Layers,
  alert: Bell,
  tv: Tv,
  later: Clock,
  swap: ArrowLeftRight,
  undo: Undo,
};

const SIGNS = {
  plain: null,
  success: Check,
  warning: TriangleAlert,
  error: CircleAlert,
  phone: Smartphone,
};

export const Waiting = () => (
  <div className="waiting" role="status" aria-label="Asking your phone" />
);

export function Heading({ reply: { tone, title, text } }: { reply: WatchReply }) {
  const Sign = SIGNS[tone];
  return (
    <div className="heading">
      {Sign && (
        <span className={`sign ${tone}`}>
          <Sign size={20} strokeWidth={2.75} />
        </span>
      )}
      <h1>{title}</h1>
      {text && <p>{text}</p>}
    </div>
  );
}

export function Tile({ row, onTap }: { row: WatchRow; onTap(target: string): void }) {
  const { look, title, detail, symbols = [], progress, logo } = row;
  const picture = logo ? <img alt="" src={`data:image/png;base64,${logo}`} /> : [...title][0];
  return (
    <button className={`tile ${look}`} onClick={() => onTap(row.target)}>
      <span className="symbols" aria-hidden>
        {look === 'channel' && picture}
        {symbols.map((symbol) => {
          const Glyph = SYMBOLS[symbol];
          return (
            <i key={symbol} data-symbol={symbol}>
              <Glyph size="1em" strokeWidth={2.5} />
            </i>
          );
        })}
      </span>
      <b>{title}</b>
      {detail && <small>{detail}</small>}
      {progress !== undefined && <progress aria-hidden value={progress} />}
    </button>
  );
}

export const MainButton = ({ label, onTap }: { label: string; onTap(): void }) => (
  <button className="tile main" onClick={onTap}>
    {label}
  </button>
);
