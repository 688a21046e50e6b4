import type { Genre } from './genre';

export const nature: Genre = {
  category: 'Nature',
  clip: 'aurora',
  form: 'series',
  shows: [
    ['Under the Northern Lights', 60, 'A year among the people and animals of the far north.'],
    ['Wild Fjords', 50, 'Life between the summit and the shoreline.'],
    ['The Last Cabin', 45, 'Visits to those who live beyond the end of the road.'],
    ['Fox Country', 30, 'Hidden cameras follow one family on the plateau.'],
    ['Ice Rivers', 55, 'Glaciologists read the past before it melts.'],
    ['With the Herd', 40, 'Eight hundred reindeer set the pace.'],
    ['Rangers', 30, 'On patrol in the largest national park.'],
    ['The Old Forest', 60, 'What lives in woods that have never been cut.'],
  ],
  episodes: [
    ['Polar Night', 'The sun sets, and will not be back for two months.'],
    ['Tracks', 'New snow shows who has been passing in the dark.'],
    ['The Great Melt', 'Rivers wake, and everything must move uphill.'],
    ['Newcomers', 'The year’s young take their first steps outside.'],
    ['Endless Day', 'There are six weeks in which to eat for a year.'],
    ['Above the Trees', 'Only the toughest stay on the bare ridges.'],
    ['The Crossing', 'Thin ice lies between the hungry and their food.'],
    ['Red and Gold', 'Autumn sweeps the valley in ten days.'],
    ['First Frost', 'Those who cannot leave begin to dig in.'],
  ],
  filler: ['A Moment Outdoors', 'Landscapes, with only their own sound.'],
};

export const ocean: Genre = {
  category: 'Nature',
  clip: 'reef',
  form: 'series',
  shows: [
    ['Reef City', 50, 'The most crowded neighbourhood in the sea.'],
    ['A Turtle’s Atlas', 60, 'One animal, three oceans and thirty years.'],
    ['One Breath', 30, 'Freedivers meet wildlife on its own terms.'],
    ['The Twilight Sea', 55, 'A submarine goes down to where the light gives out.'],
    ['Wreck Finders', 45, 'Lost ships, and what has moved into them.'],
    ['Kelp', 40, 'Inside the forests that grow half a metre a day.'],
    ['Sea Vets', 30, 'A rescue centre where every patient is slippery.'],
  ],
  episodes: [
    ['The Night Shift', 'At dusk, the hunters come out.'],
    ['Riding the Current', 'A warm stream carries travellers for a thousand miles.'],
    ['Masters of Disguise', 'That rock has just blinked.'],
    ['The Nursery', 'Shallow water shelters the very small.'],
    ['Giants', 'The largest visitors eat the tiniest food.'],
    ['Full Moon', 'On one night, everything spawns at once.'],
    ['Odd Couples', 'Unlikely partners keep each other alive.'],
    ['After the Storm', 'Rebuilding starts within hours.'],
  ],
  filler: ['The Aquarium', 'A few quiet minutes under water.'],
};

export const science: Genre = {
  category: 'Science',
  clip: 'space',
  form: 'series',
  shows: [
    ['Worlds Next Door', 60, 'A tour of the planets with those who steer the probes.'],
    ['How Do We Know?', 30, 'The experiments behind things that everyone is told.'],
    ['Launch Window', 45, 'A small team builds a spacecraft against the calendar.'],
    ['Deep Time', 55, 'Fourteen billion years, one turning point at a time.'],
    ['Back Garden Astronomy', 25, 'What to look for tonight, with or without a telescope.'],
    ['Impossible Machines', 50, 'Engineers explain what should never have worked.'],
    ['The Big Small', 40, 'From galaxies to atoms in ten steps.'],
  ],
  episodes: [
    ['Rings', 'They are vast, bright and only ten metres thick.'],
    ['Follow the Water', 'An ocean may lie under a frozen moon.'],
    ['Gravity', 'The weakest force turns out to run everything.'],
    ['A Faint Signal', 'Twenty watts must cross the solar system.'],
    ['Stardust', 'The iron in your blood has a violent past.'],
    ['Near Misses', 'Who is watching for the next big rock?'],
    ['The Speed of Light', 'To look far away is to look long ago.'],
    ['What We Got Wrong', 'A famous mistake leads somewhere better.'],
  ],
  filler: ['Earth from Orbit', 'One lap of the planet, seen from above.'],
};
