import type { SampleProject } from './sampleProject';

// prettier-ignore
export const otherProjects: SampleProject[] = [
  {
    name: 'Stoneware Mugs',
    description: 'Eight that match, more or less.',
    startDaysAgo: 104,
    coverPhotoName: 'mug-set',
    stories: { Throwing: 7, 'Glaze tests': 4 },
    entries: [
      [3, '18:30', 'Out of the kiln', 'Oatmeal over teal ran exactly far enough.', ['Glaze tests'], ['mug-glaze', 'mug-set']],
      [5, '17:50', 'Second batch', 'Eight more at 380 g each. Only one flopped.', ['Throwing'], ['mug-set']],
      [7, '19:40', 'Three-second dip', 'Thinned the teal to 1.45 and waxed the feet.', ['Glaze tests']],
      [33, '18:05', 'Pulled handles', 'Two fingers fit. Remember that they shrink by 12%.', ['Throwing']],
      [45, '12:20', 'Pinholes', 'Too thick, and fired too fast. Adding a hold at the top.', ['Glaze tests']],
      [66, '19:15', 'Twelve test tiles', 'Teal, oatmeal and rust, alone and layered.', ['Glaze tests'], ['mug-glaze']],
      [83, '18:45', 'Even walls', 'Cut three in half to check. The base is still too thick.', ['Throwing']],
      [104, '18:00', 'Centring again', 'Two hours, one cylinder. My hands remember more than I do.', ['Throwing']],
    ],
  },
  {
    name: 'Cedar Canoe',
    description: 'Sixteen feet of strip planking, for the lake.',
    startDaysAgo: 320,
    stories: { Strongback: 5, Planking: 1, Fibreglass: 4, 'Seats and trim': 2 },
    entries: [
      [7, '15:10', 'Seats are in', 'Hung both on brass bolts with ash spacers.', ['Seats and trim'], ['canoe', 'brass-nuts']],
      [35, '14:00', 'Caning', 'Seven steps, eleven hours, one seat.', ['Seats and trim']],
      [63, '10:30', 'Gunwales', 'Every clamp I own, and six of the neighbour’s.', ['Seats and trim']],
      [98, '16:45', 'Off the forms', 'It weighs 19 kg and looks like a boat.', ['Seats and trim'], ['canoe']],
      [126, '09:00', 'Fill coats', 'Three coats, four hours apart. The weave is gone.', ['Fibreglass']],
      [147, '08:30', 'Wet-out', 'The cloth turned clear and the cedar turned to honey.', ['Fibreglass']],
      [189, '13:20', 'The last strip', 'Took five tries to shape. Closed without a gap.', ['Planking'], ['finish-samples']],
      [224, '11:10', 'Round the bilge', 'A heat gun takes the twist out of the ends.', ['Planking']],
      [266, '15:35', 'Bead and cove', 'Seventy strips through the router, twice.', ['Planking']],
      [301, '10:00', 'Stations aligned', 'All thirteen within a millimetre of the string.', ['Strongback']],
      [320, '09:30', 'Clearing the garage', 'The car lives outside now.', ['Strongback']],
    ],
  },
  {
    name: 'Dutch Tool Chest',
    description: 'Pine, cut nails and milk paint.',
    startDaysAgo: 22,
    stories: { 'Cut list': 1 },
    entries: [
      [12, '20:10', 'Boards chosen', 'Three clear 1 × 12s, from the very bottom of the stack.', ['Cut list']],
      [18, '21:00', 'Sized to the jointer plane', 'The inside must be 610 mm, or the No. 7 stays home.', ['Cut list']],
      [22, '19:25', 'What has to fit', 'Laid every tool on the floor and put a third of them back.', ['Cut list']],
    ],
    conflicts: { 'What has to fit': 'Laid every tool on the floor. Both panel saws can hang inside the lid.' },
  },
  {
    name: 'Split Keyboard',
    description: 'Forty-two keys in a walnut case.',
    startDaysAgo: 240,
    stories: { 'Circuit board': 3, Case: 6 },
    entries: [
      [41, '22:15', 'Typing this on it', 'Eighteen words a minute and climbing.', ['Case'], ['split-keyboard', 'lamp-cord']],
      [76, '20:40', 'Pocketing the case', 'Left 2 mm under the controller. It flexes, but holds.', ['Case']],
      [170, '21:30', 'Dead column', 'One diode backwards. It is always the diode.', ['Circuit board'], ['circuit-board']],
      [240, '19:50', 'Paper layout', 'Traced my fingers. The little one needs 9 mm more stagger.', ['Circuit board']],
    ],
  },
];
