import { createBenchmarkPage, generatePages } from './generators';

describe('generated pages', () => {
  it('have distinct IDs', () => {
    expect(new Set(generatePages(500).map(page => page.id)).size).toBe(500);
  });

  it.each([20, 200])('show all %i benchmark elements inside the page', (elementCount) => {
    const { elements, width, height } = createBenchmarkPage({ id: 900, elementCount });

    expect(elements.filter(({ rect }) => rect.x + rect.width <= width && rect.y + rect.height <= height)).toHaveLength(elementCount);
  });

  it.each([[false, 0], [true, 1]])('with isAnimated %s have %i animated images', (isAnimated, expectedCount) => {
    const { elements } = createBenchmarkPage({ id: 900, elementCount: 20, isAnimated });

    expect(elements.filter(element => element.kind === 'image' && element.image.name === 'Fan+on.png')).toHaveLength(expectedCount);
  });
});
