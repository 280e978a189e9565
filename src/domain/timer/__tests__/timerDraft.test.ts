import {
  createTimerDraft,
  parseTimerDraft,
  parseTimerField,
  stepTimerField,
} from '@/domain/timer/timerDraft';
import { TABATA_TIMER_CONFIG } from '@/domain/timer/timerPreset';

describe('parseTimerField', () => {
  it.each([
    ['45', 45],
    [' 45 ', 45],
    ['45,0', 45],
    ['22,5', 23],
    ['22.4', 22],
    ['４５', 45],
    ['5', 5],
    ['600', 600],
  ])('parses %j as %d', (text, expectedValue) => {
    expect(parseTimerField('workSec', text)).toBe(expectedValue);
  });

  it.each(['', 'abc', '4', '601', '-20', '1e2', '1:30'])('rejects %j', (text) => {
    expect(parseTimerField('workSec', text)).toBeNull();
  });
});

describe('parseTimerDraft', () => {
  it('reverses createTimerDraft', () => {
    expect(parseTimerDraft(createTimerDraft(TABATA_TIMER_CONFIG))).toEqual(TABATA_TIMER_CONFIG);
  });

  it('returns null if one field is invalid', () => {
    expect(parseTimerDraft({ ...createTimerDraft(TABATA_TIMER_CONFIG), rounds: '51' })).toBeNull();
  });
});

describe('stepTimerField', () => {
  it.each([
    ['workSec', '20', 1, '25'],
    ['workSec', '22', -1, '20'],
    ['workSec', '5', -1, '5'],
    ['workSec', '999', -1, '600'],
    ['restSec', '', 1, '5'],
    ['rounds', '8', 1, '9'],
  ])('steps %s from %j by %d to %j', (field, text, direction, expectedText) => {
    expect(stepTimerField(field, text, direction)).toBe(expectedText);
  });
});
