import { cartoons, toddlers } from './genres/children';
import { nature, ocean, science } from './genres/documentary';
import { film, thriller } from './genres/films';
import type { Genre } from './genres/genre';
import { food, music, travel } from './genres/leisure';
import { news, weather } from './genres/news';
import { crime, drama, entertainment as quiz } from './genres/series';
import { football, motor, winter } from './genres/sport';

/** The local hours at which a channel may turn to its next genre. */
export const DAY_PARTS = [0, 6, 9, 12, 15, 18, 19, 22];

/** Each channel's genres, one for each day part. A shorter list repeats through the day. */
const GROUPS: Record<string, Record<string, Genre[]>> = {
  General: {
    'Norda 1': [drama, news, travel, nature, food, news, drama, nature],
    'Norda 2': [crime, toddlers, ocean, news, winter, travel, crime, news],
    Vela: [quiz, travel, food, football, drama, food, quiz, thriller],
    Fyr: [nature, weather, drama, travel, ocean, news, nature, drama],
    Lumo: [music, cartoons, quiz, crime, travel, quiz, film, music],
    Sekstant: [science, nature, winter, ocean, science, ocean, football, crime],
    Syv: [thriller, food, motor, film, quiz, crime, music, film],
    Byen: [music, travel, food, music, food, travel, crime, quiz],
  },
  News: { 'Norda 24': [news], Isobar: [weather], 'Globus News': [news] },
  Sport: {
    'Tribune 1': [football],
    'Tribune 2': [winter, motor],
    Offside: [football],
    Chicane: [motor],
    Piste: [winter],
    'Tribune Max': [motor, football],
  },
  'Film and series': {
    'Reel One': [film],
    Nocturne: [thriller],
    Chapter: [drama],
    Motive: [crime],
    Matinee: [film],
    Velvet: [drama],
    Epos: [thriller],
    Mesa: [film],
  },
  Documentary: {
    Tundra: [nature],
    Fathom: [ocean],
    Perigee: [science],
    Fern: [nature, ocean],
    Quark: [science],
    Vidde: [travel, nature],
  },
  Children: {
    Pipp: [toddlers],
    Bloop: [cartoons],
    'Tut-Tut': [toddlers],
    Whizzo: [cartoons],
    Ugle: [toddlers],
  },
  Lifestyle: { Simmer: [food], Wayfare: [travel], Zest: [food], Hytte: [nature, travel] },
  'Music and games': { Reverb: [music], Buzzer: [quiz], Spinn: [music], Jubel: [quiz] },
};

const OPEN_AWAY = [
  'Norda 2',
  'Fyr',
  'Byen',
  'Norda 24',
  'Isobar',
  'Globus News',
  'Piste',
  'Tundra',
  'Pipp',
  'Simmer',
  'Wayfare',
  'Reverb',
];
const HOME_ONLY = [
  'Syv',
  'Tribune 1',
  'Offside',
  'Tribune Max',
  'Reel One',
  'Nocturne',
  'Epos',
  'Whizzo',
];
const SHORTER_TIMESHIFT: Record<string, number> = {
  Syv: 2,
  Offside: 0,
  'Tribune Max': 1,
  'Reel One': 2,
  Epos: 0,
  Spinn: 1,
};
/** Their pictures move little, so three hours of each take little disk. */
const COPIED = ['Isobar', 'Globus News'];
const DUBBED = ['Norda 1', 'Tundra', 'Fathom', 'Pipp', 'Bloop'];

function awayRule(name: string) {
  if (OPEN_AWAY.includes(name)) return 'open';
  return HOME_ONLY.includes(name) ? 'never' : 'signed-in';
}

export const CHANNELS = Object.entries(GROUPS)
  .flatMap(([group, channels]) =>
    Object.entries(channels).map(([name, genres]) => ({ name, group, genres })),
  )
  .map(
    ({ name, ...channel }, index) =>
      ({
        ...channel,
        name,
        id: name.toLowerCase().replace(' ', '-'),
        number: index + 1,
        away: awayRule(name),
        timeshiftHours: SHORTER_TIMESHIFT[name] ?? 3,
        copied: COPIED.includes(name),
        dubbed: DUBBED.includes(name),
      }) as const,
  );

export type SampleChannel = (typeof CHANNELS)[number];
