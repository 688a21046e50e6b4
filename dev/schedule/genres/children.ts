import type { Genre } from './genre';

export const toddlers: Genre = {
  category: 'Children',
  clip: 'train',
  form: 'series',
  shows: [
    ['The Little Red Express', 25, 'All aboard with Bear, Rabbit and Frog.'],
    ['Bruno Bear Helps Out', 20, 'He means well, and it usually ends well.'],
    ['Dandelion Corner', 30, 'Small animals solve small problems together.'],
    ['Count with Clover', 15, 'A rabbit finds numbers everywhere.'],
    ['Sing-Along Station', 30, 'Songs with actions for the very young.'],
    ['Make and Muddle', 25, 'Things to build from boxes and string.'],
    ['The Story Tree', 45, 'Picture books, read aloud.'],
  ],
  episodes: [
    ['The Lost Mitten', 'Somebody has moved into it.'],
    ['A Very Windy Day', 'All the hats change owners.'],
    ['The Surprise Cake', 'It is hard to keep a secret that smells so good.'],
    ['Taking Turns', 'There is only one swing.'],
    ['Where Does the Rainbow End?', 'The friends pack a lunch and go to look.'],
    ['Hiccups', 'Everyone knows a cure, and none of them works.'],
    ['The Big Hill', 'It takes a push from everybody.'],
    ['Not Sleepy', 'The moon has some good advice.'],
  ],
  filler: ['Wiggle Time', 'Stand up and dance.'],
};

export const cartoons: Genre = {
  category: 'Children',
  clip: 'reef',
  form: 'series',
  shows: [
    ['Tilda Turtle', 25, 'The slowest detective in the sea always gets there.'],
    ['School of Fish', 30, 'Four hundred pupils have one tired teacher.'],
    ['Admiral Shrimp', 20, 'A very small pirate has very large plans.'],
    ['Eight Arms, No Plan', 25, 'An octopus tries a new job each week.'],
    ['The Bubble Squad', 45, 'Young rescuers keep the lagoon safe.'],
    ['Ask a Crab', 15, 'Real questions get grumpy answers.'],
    ['Submarine Summer', 40, 'Two cousins borrow their aunt’s invention.'],
  ],
  episodes: [
    ['The Missing Pearl', 'The oyster is not saying a word.'],
    ['Shark for Tea', 'The new neighbour only wants to be liked.'],
    ['Message in a Bottle', 'Nobody down here can read it.'],
    ['The Great Race', 'A short cut leads through the wreck.'],
    ['Ink Everywhere', 'Picture day goes badly.'],
    ['Lights Out', 'Something is glowing in the trench.'],
    ['A Shell Too Small', 'It is moving day for the hermit crabs.'],
    ['The Talent Show', 'The whale’s song is forty minutes long.'],
  ],
  filler: ['Doodle Break', 'Drawings sent in by viewers.'],
};
