import { sway, wrap } from './motion';
import { across, disc, down, layer, line, oval, rect, shape } from './paint';

interface Looks {
  skin: string;
  hair: string;
  jacket: string;
  longHair?: boolean;
  silent?: boolean;
}

const TORSO = 'M-20 0C-40 12-70 12-78 38Q-92 110-88 260H88Q92 110 78 38C70 12 40 12 20 0Z';
const FACE = 'M-31-62C-31-104 31-104 31-62 31-34 16-16 0-16S-31-34-31-62Z';

function face(t: number, { skin, hair, longHair, silent }: Looks) {
  const eyelids = wrap(t * 5) > 0.95 ? 0.4 : 3;
  const speech = silent ? 0 : Math.abs(sway(t, 29) * sway(t, 11));
  for (const side of [-1, 1]) oval(31 * side, -56, 5, 8, skin);
  shape(FACE, skin);
  shape(FACE, across(-31, 31, '#ffffff1c', '#00000000', '#4a141430'));
  for (const side of [-1, 1]) {
    layer({ scale: [side, 1] }, () => {
      oval(12.5, -58, 2.7, eyelids, '#25171c');
      line('M7-67Q13-70 20-66.5', hair, 2.2);
      oval(19, -44, 6, 4, '#e8505026');
      if (longHair) disc(32, -45, 3, '#ffd479');
    });
  }
  line('M2-55 4.5-45Q1-42-3-44', '#5a1e1440', 1.6);
  shape(`M-10-35Q0-33 10-35Q0 ${-24 + speech * 6}-10-35Z`, '#97303a');
  shape('M-8-34.4Q0-32.6 8-34.4Q0-28.5-8-34.4Z', '#ffffff');
  shape(
    longHair
      ? 'M-35-50C-46-116 46-116 35-50Q30-74 12-84-6-68-29-66Z'
      : 'M-32-58C-42-92-22-108 4-105 32-108 40-84 32-58L26-78Q0-76-20-85-28-76-32-58Z',
    hair,
  );
}

/** Someone from the waist up, with the base of the neck at the origin. */
export function presenter(t: number, looks: Looks) {
  const nod = { turn: 0.03 * sway(t, 3), y: 3 + sway(t, 7) };
  if (looks.longHair) {
    layer(nod, () =>
      shape('M-38-66C-40-114 40-114 38-66Q52-10 38 8H-38Q-52-10-38-66Z', looks.hair),
    );
  }
  shape(TORSO, looks.jacket);
  shape(TORSO, across(-90, 90, '#ffffff26', '#00000000', '#00001e55'));
  shape('M-20 0H20L14 60 0 104-14 60Z', '#f6f3ee');
  rect(-13, -28, 26, 46, looks.skin, 13);
  rect(-13, -24, 26, 24, down(-20, 0, '#4a141455', '#4a141400'));
  for (const side of [-1, 1]) {
    layer({ scale: [side, 1] }, () => {
      shape('M20-1 40 30 28 38 35 48 0 112 14 50Z', '#00001e30');
      line('M60 76Q56 150 60 260', '#00001e38', 2.5);
    });
  }
  layer(nod, () => face(t, looks));
}
