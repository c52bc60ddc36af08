import { getScaleAtSliderPosition, getSliderPosition } from './scale';

describe('scale slider', () => {
  it.each([[0, 0.25], [0.5, 1], [1, 4]])('maps position %d to scale %d', (position, expectedScale) => {
    expect(getScaleAtSliderPosition(position)).toBe(expectedScale);
  });

  it.each([0.46, 0.48, 0.52, 0.54])('gives exactly 1 at position %d, near the centre', (position) => {
    expect(getScaleAtSliderPosition(position)).toBe(1);
  });

  it('has a position for every storable scale', () => {
    const scales = Array.from({ length: 376 }, (_, index) => (25 + index) / 100);

    expect(scales.map(scale => getScaleAtSliderPosition(getSliderPosition(scale)))).toEqual(scales);
  });
});
