import {getThumbnailUrl} from '@tidypin/domain';

const KEY = '0b9f7c52-3c1e-4c0a-9d55-6f1f4d1b2a90.jpg';

test('asks serveMedia for the thumbnail size', () => {
  const url = `https://functions.example/serveMedia/${KEY}`;

  expect(getThumbnailUrl(url)).toBe(`${url}?size=thumbnail`);
});

test.each([`file:///media/${KEY}`, `https://cdn.example/${KEY}`])(
  'uses %s as its own thumbnail',
  url => {
    expect(getThumbnailUrl(url)).toBe(url);
  },
);
