import type { Markup } from './markup';
import { MARKUP_ASPECTS, MARKUP_PRESETS, resolveMarkup } from './markup';

describe('markup presets', () => {
  it.each(Object.keys(MARKUP_ASPECTS) as (keyof Markup)[])('cover every value of %s', (aspect) => {
    const coveredValues = new Set(Object.values(MARKUP_PRESETS).map(preset => preset[aspect]));

    expect(coveredValues).toEqual(new Set(MARKUP_ASPECTS[aspect]));
  });

  it('fill the aspects that an option omits from the default preset', () => {
    expect(resolveMarkup({ polling: 'long' })).toEqual({ ...MARKUP_PRESETS.default, polling: 'long' });
  });
});
