import { createPlainDocument } from '@/models/note';
import type { BlockNode } from '@/models/richText';

import type { SampleEntry, SampleProject } from './sampleProject';

const dimmerNote: BlockNode[] = [
  {
    type: 'paragraph',
    content: [
      { type: 'text', text: 'The flicker was the ' },
      { type: 'text', text: 'PWM rate', marks: [{ type: 'bold' }] },
      { type: 'text', text: ', not the driver. At 20 kHz it is ' },
      { type: 'text', text: 'perfectly', marks: [{ type: 'italic' }] },
      { type: 'text', text: ' still.' },
    ],
  },
  { type: 'heading', attrs: { level: 2 }, content: [{ type: 'text', text: 'What changed' }] },
  {
    type: 'bulletList',
    content: ['100 nF across the knob’s wiper', 'A gamma curve for the low end'].map((text) => ({
      type: 'listItem',
      content: createPlainDocument(text).content,
    })),
  },
  {
    type: 'paragraph',
    content: [
      { type: 'text', text: 'ledcAttach(LED, 20000, 11);', marks: [{ type: 'code' }] },
      { type: 'hardBreak' },
      { type: 'text', text: 'ledcWrite(LED, gamma[knob]);', marks: [{ type: 'code' }] },
    ],
  },
  {
    type: 'paragraph',
    content: [
      { type: 'text', text: 'Curve from ' },
      {
        type: 'text',
        text: 'Notes on LED dimming',
        marks: [{ type: 'link', attrs: { href: 'https://example.com/led-dimming' } }],
      },
      { type: 'text', text: '.' },
    ],
  },
];

// prettier-ignore
const entries: SampleEntry[] = [
  [0, '08:12', 'First light', 'Turned the knob and it just worked. No flicker, even at 2%, and the oiled walnut glows.', ['Wiring', 'Finishing'], ['lamp-shade', 'lamp-base', 'lamp-joint', 'lamp-lit', 'lamp-daylight']],
  [2, '21:05', 'Leave it alone', 'Second coat is still tacky after a day. The shop is only 11 °C, so I carried everything indoors. Thinner coats next time, and wipe off more than feels right.', ['Finishing']],
  [4, '16:32', 'First coat of oil', 'Sanded to 320. The grain jumped right out.', ['Finishing'], ['lamp-daylight', 'finish-samples']],
  [7, '11:45', 'Dimmer, solved', dimmerNote, ['Wiring'], ['lamp-base', 'circuit-board', 'lamp-cord', 'lamp-shade']],
  [7, '09:20', 'Four oils, one board', 'Hardwax wins. Tung oil went too dark beside the brass.', ['Finishing'], ['finish-samples']],
  [12, '19:10', 'Raising the grain', 'A damp rag, an hour’s wait, then 240 grit. The shade needed it twice.', ['Finishing']],
  [14, '14:30', 'Cloth cord', 'Rust red, threaded through the brass collar.', ['Wiring'], ['lamp-cord']],
  [17, '20:50', 'Glue-up', 'Routed the cord channel before the glue-up this time, which is the order I should have worked in from the start. It is 7 mm deep.', ['Joinery', 'Wiring'], ['lamp-joint']],
  [20, '18:15', 'Breadboard dimmer', 'It dims, but there is a flicker below 10% that I cannot unsee.', ['Wiring'], ['circuit-board']],
  [24, '17:40', 'Turning the shade', 'Twelve staves, walls down to 4 mm. I held my breath for the last pass.', ['Joinery'], ['lamp-shade', 'lamp-daylight']],
  [28, '10:40', 'The brass finally arrived', 'Knurled nuts fit the pivots on the first try.', ['Joinery', 'Wiring'], ['brass-nuts']],
  [49, '16:25', 'Full-size drawing', 'Arm cut to 280 mm. Ordered the brass pivots.', ['Design'], ['lamp-blueprint', 'lamp-sketch']],
  [52, '19:00', 'Arm blanks', 'Four strips at 18 × 9 mm, stickered overnight. One bowed, so it is now the test piece.', ['Joinery']],
  [56, '11:05', 'Milling Grandad’s board', 'Forty years in the rafters and dead flat. His pencil marks are still on the end.', ['Design', 'Joinery'], ['finish-samples']],
  [61, '07:30', 'No counterweight', 'It would need 1.4 kg of steel on a base this small. Friction pivots it is.', ['Design']],
  [66, '20:20', 'Shade angle', 'Twenty degrees keeps the bulb out of my eyes when I’m seated.', ['Design']],
  [69, '09:15', 'The idea', 'An arm lamp with no springs, for the desk by the window.', ['Design'], ['lamp-sketch']],
];

export const lampProject: SampleProject = {
  name: 'Walnut Desk Lamp',
  description: 'An arm lamp from Grandad’s last walnut board.',
  startDaysAgo: 69,
  coverPhotoName: 'lamp-lit',
  stories: { Design: 5, Joinery: 3, Wiring: 0, Finishing: 1, 'Gift box': 6 },
  entries,
  // prettier-ignore
  obstacles: [
    { title: 'Arm sags at full reach', detail: 'Brass on oiled walnut slips. Try a leather washer before a bigger nut.', openedDaysAgo: 0, resolvedDaysAgo: null, entryTitles: ['First light'] },
    { title: 'Oil won’t cure in the cold', detail: 'Still tacky after 24 hours at 11 °C.', openedDaysAgo: 4, resolvedDaysAgo: null, entryTitles: ['Leave it alone', 'First coat of oil'] },
    { title: 'Flicker when dimmed', detail: null, openedDaysAgo: 20, resolvedDaysAgo: 7, entryTitles: ['Dimmer, solved', 'Breadboard dimmer'] },
    { title: 'Pivots out of stock', detail: null, openedDaysAgo: 49, resolvedDaysAgo: 28, entryTitles: ['The brass finally arrived'] },
  ],
};
