import { getStorySpan } from '@/models/story';
import {
  createStoryListItems,
  groupStoriesByActivity,
  sortStoriesByStart,
} from '@/models/storyList';

const TODAY = '2026-11-14';
const LAYOUT = { today: TODAY, width: 324, labelWidth: 40 };

function buildStory(id, ...entryDates) {
  return { id, entryDates, span: getStorySpan(entryDates) };
}

const design = buildStory('design', '2026-09-06', '2026-09-26');
const joinery = buildStory('joinery', '2026-09-19', '2026-10-28');
const wiring = buildStory('wiring', '2026-10-17', TODAY);
const giftBox = buildStory('giftBox');

test('sorts by first entry, with stories that have not started last', () => {
  expect(sortStoriesByStart([giftBox, wiring, design])).toEqual([design, wiring, giftBox]);
});

test('groups stories with the latest activity first', () => {
  expect(groupStoriesByActivity([giftBox, design, joinery, wiring], TODAY)).toEqual([
    { name: 'recent', stories: [wiring, joinery] },
    { name: 'earlier', stories: [design] },
    { name: 'notStarted', stories: [giftBox] },
  ]);
});

test.each([
  ['2026-10-14', 'earlier'],
  ['2026-10-15', 'recent'],
  ['2027-01-01', 'recent'],
])('puts a story whose last entry is dated %s in the section "%s"', (lastDate, name) => {
  expect(groupStoriesByActivity([buildStory('story', lastDate)], TODAY)).toMatchObject([{ name }]);
});

test('lists a heading and an axis before the stories of a section', () => {
  const items = createStoryListItems({ name: 'recent', stories: [wiring] }, LAYOUT);

  expect(items.map(({ type }) => type)).toEqual(['heading', 'axis', 'story']);
});

test('omits the axis when no story has started', () => {
  expect(createStoryListItems({ stories: [giftBox] }, LAYOUT)).toMatchObject([
    { type: 'story', isFirst: true },
  ]);
});
