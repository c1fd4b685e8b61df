import palette from '../palette.json';

const GROUNDS = ['page', 'card', 'sheet'];

const TEXT_ON = {
  ink: [...GROUNDS, 'gold-tint', 'loss-tint'],
  muted: GROUNDS,
  gold: GROUNDS,
  gain: [...GROUNDS, 'gain-tint'],
  loss: [...GROUNDS, 'loss-tint'],
  link: [...GROUNDS, 'link-tint', 'gold-tint', 'loss-tint'],
  page: ['ink', 'loss'],
  'on-track': ['track'],
  'on-thumb': ['thumb'],
  'on-action': ['action'],
};

// Outlines that show where a control is, or which choice is made.
const SHAPE_ON = { edge: GROUNDS, gold: ['track'] };

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(palette))('%s', (_scheme, colors) => {
  test.each([
    ['text', TEXT_ON, 4.5],
    ['outlines', SHAPE_ON, 3],
  ])('the contrast of %s meets WCAG AA', (_what, pairs, minimum) => {
    const tooFaint = Object.entries(pairs).flatMap(([role, grounds]) =>
      grounds
        .filter((ground) => contrast(colors[role], colors[ground]) < minimum)
        .map((ground) => `${role} on ${ground}`)
    );
    expect(tooFaint).toEqual([]);
  });
});
