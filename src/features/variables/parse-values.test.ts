import fc from 'fast-check';
import { MAX_OBJECT_ID } from '@/lib/indigo/object-id';
import { MAX_SPEECH_LENGTH, MAX_VALUE_LENGTH, parseBrightness, parsePageId, parseSoundCommand } from './parse-values';

const PROPERTY_OPTIONS = { seed: 8176, numRuns: 500 };
const whitespace = fc.string({ unit: fc.constantFrom(' ', '\t', '\n', '\u00A0'), maxLength: 3 });
const objectId = fc.integer({ min: 1, max: MAX_OBJECT_ID });

describe('parsePageId', () => {
  it.each(['102', ' 102 ', '102.0'])('accepts %j', (value) => {
    expect(parsePageId(value)).toBe(102);
  });

  it.each(['102abc', '1.5', '-1', 'kitchen', '0', '', '1e2', '0x66', '12345678901'])('rejects %j', (value) => {
    expect(parsePageId(value)).toBeNull();
  });

  it('accepts every ID with surrounding whitespace', () => {
    fc.assert(fc.property(objectId, whitespace, (pageId, padding) => parsePageId(`${padding}${pageId}${padding}`) === pageId), PROPERTY_OPTIONS);
  });

  it('rejects every ID that letters follow', () => {
    fc.assert(fc.property(objectId, fc.stringMatching(/^[a-z]+$/), (pageId, letters) => parsePageId(`${pageId}${letters}`) === null), PROPERTY_OPTIONS);
  });
});

describe('parseBrightness', () => {
  it.each(['0.3', '.3', '0,3', ',3', '30%', '30 %', ' 0.30 ', '+0.3'])('reads %j as 0.3', (value) => {
    expect(parseBrightness(value)).toBe(0.3);
  });

  it.each([['1.5', 1], ['150%', 1], ['-2', 0], ['-0', 0]])('clamps %j to %d', (value, expectedLevel) => {
    expect(parseBrightness(value)).toBe(expectedLevel);
  });

  it.each(['dim', 'NaN', 'Infinity', '', '%', '.', '0.3.1', '0.3 lux', '0x1'])('rejects %j', (value) => {
    expect(parseBrightness(value)).toBeNull();
  });

  it('reads the point, comma and percent forms of a level alike', () => {
    fc.assert(fc.property(fc.integer({ min: 0, max: 100 }), (percent) => {
      const fraction = (percent / 100).toFixed(2);
      expect([fraction, fraction.replace('.', ','), `${percent}%`].map(parseBrightness)).toEqual([percent / 100, percent / 100, percent / 100]);
    }), PROPERTY_OPTIONS);
  });

  it('never returns a level outside 0 to 1', () => {
    fc.assert(fc.property(fc.string({ unit: fc.constantFrom(...'0159.,-+% e') }), (value) => {
      const level = parseBrightness(value);
      return level === null || (level >= 0 && level <= 1);
    }), PROPERTY_OPTIONS);
  });
});

describe('parseSoundCommand', () => {
  it.each([['3', 3], ['101', 101], [' 3.0 ', 3]])('reads %j as sound %d', (value, soundId) => {
    expect(parseSoundCommand(value)).toEqual({ type: 'sound', soundId });
  });

  it.each([
    ['SPEECH: Door open', 'Door open'],
    ['speech:Tür offen: 21 °C', 'Tür offen: 21 °C'],
    [' Speech : 3 ', '3'],
  ])('reads %j as the speech %j', (value, text) => {
    expect(parseSoundCommand(value)).toEqual({ type: 'speech', text });
  });

  it.each(['SPEECH:', 'SPEECH:   ', 'SPEECH Door open', 'Door open', '0', '-3', '3.5', ''])('rejects %j', (value) => {
    expect(parseSoundCommand(value)).toBeNull();
  });

  it('cuts speech after the character that reaches the limit', () => {
    const text = `${'a'.repeat(MAX_SPEECH_LENGTH - 1)}🔔`;
    expect(parseSoundCommand(`SPEECH: ${text}b`)).toEqual({ type: 'speech', text });
  });

  it('keeps any short speech as written, apart from surrounding whitespace', () => {
    fc.assert(fc.property(fc.string({ unit: 'grapheme' }).filter(text => text.trim() !== ''), (text) => {
      expect(parseSoundCommand(`SPEECH:${text}`)).toEqual({ type: 'speech', text: text.trim() });
    }), PROPERTY_OPTIONS);
  });
});

it.each([
  ['page', parsePageId, '102'],
  ['brightness', parseBrightness, '0.3'],
  ['sound', parseSoundCommand, 'SPEECH: Door open'],
])('rejects an otherwise valid %s value that exceeds the length limit', (_role, parseValue, value) => {
  expect(parseValue(value.padEnd(MAX_VALUE_LENGTH))).not.toBeNull();
  expect(parseValue(value.padEnd(MAX_VALUE_LENGTH + 1))).toBeNull();
});
