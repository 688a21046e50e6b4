import type { Genre } from './genre';

export const football: Genre = {
  category: 'Sport',
  clip: 'football',
  form: 'coverage',
  shows: [
    ['Coastal League Live', 135, 'Top-flight football, with build-up from the touchline.'],
    ["Women's League", 120, 'The whole match, with Maren Tveit commentating.'],
    ['The Northern Cup', 150, 'Knockout football, to extra time if it must.'],
    ['Matchday', 45, 'Team news and talk from the ground.'],
    ['Every Goal', 60, 'Highlights of the round, starting with the big one.'],
    ['The Tactics Board', 30, 'Two former managers take one match apart.'],
    ['Classic Matches', 105, 'A game that people still talk about, shown in full.'],
  ],
  episodes: [
    ['Havnby v Fjellstad', 'First meets second with one point between them.'],
    ['Elvdal v Nordvik United', 'The visitors have not lost since August.'],
    ['Sandholm v Granli', 'Whoever loses drops into the bottom three.'],
    ['Fjellstad v Kystlaget', 'A new manager faces the club that let him go.'],
    ['Nordvik United v Havnby', 'The harbour derby is sold out.'],
    ['Granli v Elvdal', 'A seventeen-year-old starts in goal.'],
    ['Kystlaget v Sandholm', 'Their last meeting had nine goals.'],
    ['Havnby v Granli', 'The captain returns after six months out.'],
  ],
  filler: ['Goals of the Season', 'The best finishes so far.'],
};

export const motor: Genre = {
  category: 'Sport',
  clip: 'racing',
  form: 'coverage',
  shows: [
    ['Formula Polar: Race', 135, 'Every lap, from the grid to the flag.'],
    ['Formula Polar: Qualifying', 75, 'Twenty cars chase one perfect lap.'],
    ['Junior Single-Seaters', 60, 'Equal cars, and drivers with everything to prove.'],
    ['Pit Wall', 30, 'The calls that won and lost the race.'],
    ['Onboard', 45, 'The weekend as the drivers saw it.'],
    ['Endurance Series', 120, 'The closing hours, as tyres and tempers wear thin.'],
  ],
  episodes: [
    ['Costa Dorada', 'Heat will decide who stops twice.'],
    ['Silver Lake', 'The longest straight of the year invites late braking.'],
    ['Monte Alto', 'Thin air and eleven hairpins test the cooling.'],
    ['Harbour Streets', 'The walls leave no room for a mistake.'],
    ['Red Mesa', 'Lindqvist can take the lead in the standings.'],
    ['Pine Ring', 'Rain is expected around half distance.'],
  ],
  filler: ['Fastest Laps', 'Pole laps from the archive.'],
};

export const winter: Genre = {
  category: 'Sport',
  clip: 'skiing',
  form: 'coverage',
  shows: [
    ['Alpine Tour: Downhill', 105, 'Two minutes at motorway speed.'],
    ['Alpine Tour: Giant Slalom', 90, 'The best thirty go again in reverse order.'],
    ['Cross-Country Relay', 120, 'Four legs, two techniques and one sprint finish.'],
    ['Biathlon Pursuit', 60, 'Twenty shots can undo any lead.'],
    ['Freeride', 45, 'One face of the mountain, and any line down it.'],
    ['Winter Studio', 30, 'Interviews and analysis from the finish area.'],
  ],
  episodes: [
    ['Kvitnuten', 'Fresh snow favours the late starters.'],
    ['Val Serena', 'The home crowd has waited nine years for a win.'],
    ['Eagle Pass', 'The course is icy from top to bottom.'],
    ['Hochfirn', 'Three hundredths split the favourites last time.'],
    ['Storbreen', 'It is the last chance to make the national team.'],
    ['Mont Clair', 'Wind has moved the start lower down.'],
  ],
  filler: ['Waxing Room', 'Tips from the service crews.'],
};
