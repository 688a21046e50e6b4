import type { Genre } from './genre';

export const travel: Genre = {
  category: 'Travel',
  clip: 'balloons',
  form: 'series',
  shows: [
    ['Where the Wind Goes', 60, 'Crossing a continent by balloon, with no say in the route.'],
    ['The Slow Road', 45, 'Jonas Lie travels without ever passing thirty.'],
    ['Two Days In', 30, 'A weekend, a small bag and a local guide.'],
    ['Great Footpaths', 50, 'Old ways over the hills, walked end to end.'],
    ['Sleeper Car', 55, 'Go to bed in one country and wake in another.'],
    ['A House with a View', 30, 'Couples look for a new life somewhere steeper.'],
    ['From Above', 40, 'Familiar places as the birds see them.'],
    ['Mum Picks the Route', 45, 'A comedian hands his mother the map.'],
  ],
  episodes: [
    ['The High Atlas', 'Mint tea is waiting at the top of the pass.'],
    ['Cappadocia', 'The day starts at four, and is worth it.'],
    ['The Azores', 'Lunch is cooked in the side of a volcano.'],
    ['Slovenia', 'An emerald river leads from the Alps to the sea.'],
    ['Hokkaido', 'Hot springs make up for a missed connection.'],
    ['Patagonia', 'The wind has plans of its own.'],
    ['The Douro', 'Everyone is needed for the harvest.'],
    ['Georgia', 'A short supper runs to nineteen toasts.'],
    ['Lofoten', 'The road ends, but the daylight does not.'],
  ],
  filler: ['Postcards', 'Short greetings from far away.'],
};

export const food: Genre = {
  category: 'Food',
  clip: 'kitchen',
  form: 'series',
  shows: [
    ['One Pan', 30, 'Good dinners with hardly any washing-up.'],
    ['Amira’s Table', 45, 'Family cooking from both sides of the Mediterranean.'],
    ['The Proving Drawer', 60, 'Twelve home bakers, and one oven too few.'],
    ['Catch and Cook', 30, 'From the boat to the plate within the hour.'],
    ['Service!', 50, 'Trainees run a real restaurant for a night.'],
    ['Supper in Twenty', 20, 'Cooked in real time, so you can keep up.'],
    ['Grandmother Knows', 40, 'Chefs learn the recipes that were never written down.'],
    ['Market Day', 45, 'The menu is whatever looked best this morning.'],
  ],
  episodes: [
    ['Eggs, All Day', 'Breakfast turns out to make a fine dinner.'],
    ['Tomatoes', 'Roasted, raw and simmered for hours.'],
    ['Something from Nothing', 'The fridge is bare, and guests are coming.'],
    ['A Little Heat', 'Chillies are used with care, mostly.'],
    ['Bread', 'Four ingredients go a very long way.'],
    ['The Green Issue', 'Herbs move from the garnish to the middle.'],
    ['Sunday Lunch', 'Low heat does the work while you are out.'],
    ['Lemons', 'One sharp fruit rescues three dishes.'],
  ],
  filler: ['Kitchen Basics', 'One technique, shown slowly.'],
};

export const music: Genre = {
  category: 'Music',
  clip: 'concert',
  form: 'coverage',
  shows: [
    ['Live at the Boathouse', 75, 'A full set from the best small stage in the country.'],
    ['Main Stage', 120, 'Headline shows from the summer festivals.'],
    ['Soundcheck', 30, 'Three songs and a chat before the doors open.'],
    ['Track by Track', 45, 'An album, explained by those who made it.'],
    ['With Strings', 90, 'Pop songs meet a sixty-piece orchestra.'],
    ['The Encore', 60, 'Viewers choose the set list.'],
  ],
  episodes: [
    ['Paper Lanterns', 'The quartet play their first show in five years.'],
    ['Signe Aurdal', 'Ten thousand people fall silent for one voice.'],
    ['The Night Ferries', 'Loud guitars arrive from a very small island.'],
    ['Kobolt Kid', 'A bedroom producer brings a full band.'],
    ['Mara & the Tides', 'Nine musicians play soul until the curfew.'],
    ['Glasshouse Choir', 'Folk tunes are rebuilt on old synthesisers.'],
    ['Velvet Tundra', 'The farewell tour reaches their home town.'],
  ],
  filler: ['New This Week', 'Fresh videos, back to back.'],
};
