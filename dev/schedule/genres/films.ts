import type { Genre } from './genre';

export const film: Genre = {
  category: 'Film',
  clip: 'desert',
  form: 'films',
  shows: [
    ['The Long Way to Solace', 115, 'A widow drives forty horses across a desert to pay a debt.'],
    ['Dust and Silver', 100, 'Two prospectors strike it rich and stop trusting each other.'],
    ['A Marshal for Sunday', 90, 'A preacher is mistaken for the law, and finds he likes it.'],
    ['Where the Rails End', 125, 'A surveyor must choose between the company and a town.'],
    ['The Mapmaker’s Daughter', 110, 'She sets out to finish the chart her father died for.'],
    ['Three Wells', 95, 'In a dry year, rival families share the last water.'],
    ['Red Canyon Post', 85, 'A teenage rider carries a letter that could stop a war.'],
    ['The Emigrant’s Fiddle', 135, 'One instrument passes through a century of hands.'],
    ['Nobody’s Gold', 105, 'Five thieves bury a fortune and each draws a false map.'],
    ['South of Morning', 120, 'Estranged brothers take their mother’s ashes home.'],
    ['The Salt Caravan', 140, 'A guide makes one last crossing before the road comes.'],
    ['Miss Calloway Rides Again', 90, 'A retired outlaw is bored, and the bank is very close.'],
    ['High Lonesome Hotel', 100, 'Seven guests wait out a sandstorm; one is lying.'],
    ['The Rain Seller', 80, 'A swindler promises a downpour and, to his horror, gets one.'],
    ['Paper Stars', 110, 'A travelling cinema brings the first film to a mining camp.'],
    ['Before the River Turns', 95, 'A ferryman shelters the fugitive he was paid to watch for.'],
  ],
  filler: ['Behind the Scenes', 'Directors and crews on how a scene was made.'],
};

export const thriller: Genre = {
  category: 'Film',
  clip: 'city',
  form: 'films',
  shows: [
    ['The Midnight Courier', 105, 'She has one rule, and tonight she opens the parcel.'],
    ['Glass Alibi', 95, 'An architect is framed inside the tower that he designed.'],
    ['Seven Bridges', 120, 'A negotiator has until dawn, and the caller keeps moving.'],
    ['Dead Air at Two', 90, 'A radio host hears her own kitchen behind a caller’s voice.'],
    ['The Interpreter’s Silence', 130, 'One sentence left untranslated topples a government.'],
    ['Neon Winter', 110, 'A taxi driver’s last fare leaves a key and a warning.'],
    ['A Quiet Tenant', 100, 'The flat upstairs is empty, so who is walking in it?'],
    ['The Late Mrs Varga', 115, 'A retired spy reads her own obituary over breakfast.'],
    ['The Ninth Juror', 125, 'He knows the accused is innocent, and cannot say how.'],
    ['Blackout District', 85, 'The power fails for an hour, and six vaults are emptied.'],
    ['Second Signature', 105, 'A forger is hired to authenticate her own work.'],
    ['Terminal North', 95, 'Snow closes the airport with a killer already through security.'],
  ],
  filler: ['Coming Attractions', 'A look at the films of the week ahead.'],
};
