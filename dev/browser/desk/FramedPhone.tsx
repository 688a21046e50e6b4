import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useLayoutEffect, useRef, useState } from 'react';
import { StatusBar } from './StatusBar';

const ROOM_AROUND = 40;

/** The app at a phone's own size, shrunk as a whole where the window is too small for it. */
export function FramedPhone() {
  const [landscape, setLandscape] = useState(false);
  const [scale, setScale] = useState(1);
  const stage = useRef<HTMLElement>(null);
  const frame = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const [room, phone] = [stage.current!, frame.current!];
    const share = (side: 'offsetWidth' | 'offsetHeight') =>
      (room[side] - ROOM_AROUND) / phone[side];
    const sizes = new ResizeObserver(() =>
      setScale(Math.min(1, share('offsetWidth'), share('offsetHeight'))),
    );
    sizes.observe(room);
    sizes.observe(phone);
    return () => sizes.disconnect();
  }, []);

  return (
    <main ref={stage} className="stage">
      <div ref={frame} className="devices" style={{ scale }}>
        <div className="frame" data-landscape={landscape}>
          <div className="glass">
            <StatusBar />
            <iframe title="Phone" src="phone.html" allow="autoplay; fullscreen" />
          </div>
        </div>
        <iframe className="watch" title="Watch" src="watch.html" />
      </div>
      <button className="rotate" onClick={() => setLandscape(!landscape)}>
        <RotateCw size={15} /> Rotate
      </button>
    </main>
  );
}
