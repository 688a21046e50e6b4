import type { Genre } from './genre';

export const news: Genre = {
  category: 'News',
  clip: 'newsroom',
  form: 'coverage',
  bulletin: [
    'News on the Hour',
    30,
    'The main stories at home and abroad, with sport and weather.',
  ],
  shows: [
    ['The Briefing', 30, 'Ingrid Solvang and her guests explain the story of the day.'],
    ['Money Matters', 30, 'What the markets did, and what it means for your household.'],
    ['Dateline North', 30, 'Long reports from correspondents above the Arctic Circle.'],
    ['Across the Table', 30, 'One guest, half an hour, and no questions agreed in advance.'],
    ['Your Region', 30, 'News from the local newsrooms, coast to border.'],
    ['Checked', 30, 'The desk traces a much-shared claim back to where it began.'],
    ['The Chamber', 30, 'The votes, deals and quarrels in parliament.'],
    ['Front Pages', 30, 'Two editors argue over what belongs in the papers.'],
  ],
  filler: ['Headlines', 'The top stories in brief.'],
};

export const weather: Genre = {
  category: 'News',
  clip: 'weather',
  form: 'coverage',
  bulletin: ['The Forecast', 20, 'Wind, rain and temperatures for the next five days.'],
  shows: [
    ['Coast and Sea', 40, 'Waves, tides and warnings for everyone who is going out.'],
    ['Mountain Report', 40, 'Snow depth, avalanche risk and the state of the passes.'],
    ['Road Weather', 20, 'Ice, fog and ferry delays along the main routes.'],
    ['World Outlook', 20, 'What to pack, city by city.'],
    ['Storm Diaries', 40, 'People who were there remember the great gales.'],
  ],
  filler: ['Window on the Weather', 'Live cameras from harbours and summits.'],
};
