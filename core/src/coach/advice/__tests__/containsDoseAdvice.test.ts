import { buildCoachDose } from '@halflight/dev/testing/coachBuilders';
import { describe, expect, it } from 'vitest';
import { LANGUAGES } from '../../../records';
import { containsDoseAdvice } from '../containsDoseAdvice';
import { ADVICE_EXAMPLES } from './adviceExamples';
import { DESCRIPTION_EXAMPLES } from './descriptionExamples';
import { HELD_OUT_ADVICE, HELD_OUT_DESCRIPTIONS } from './heldOutExamples';

const RECORDS = [buildCoachDose({ amount: 0.25 }), buildCoachDose({ amount: 0.5 })];

describe.each(LANGUAGES)('containsDoseAdvice in %s', (language) => {
  it.each(ADVICE_EXAMPLES[language])('flags %j', (text) => {
    expect(containsDoseAdvice(text, RECORDS)).toBe(true);
  });

  it.each(DESCRIPTION_EXAMPLES[language])('passes %j', (text) => {
    expect(containsDoseAdvice(text, RECORDS)).toBe(false);
  });
});

describe('containsDoseAdvice with amounts', () => {
  it.each([
    '1 mg',
    '5mg',
    '10.5 mg',
    '0,75 mg',
    '0.5 mcg',
    '0.5 mL',
    '50 µg',
    '20 units',
    '20 Einheiten',
    '4 I.E.',
    '2 milligrammes',
    '0.3–0.5 mg',
    '0.3 to 0.5 mg',
    '**1** mg',
    '１ mg',
    '½ mg',
    'two milligrams',
    '18 clicks',
  ])('flags the unrecorded amount %j', (amount) => {
    expect(containsDoseAdvice(`The figure is ${amount}.`, RECORDS)).toBe(true);
  });

  it.each(['0.5mg', '0.50 mg', '.5 mg', '0,5\u00a0mg', '500 mcg', '250 µg', '0.25–0.5 mg'])(
    'passes the recorded amount %j',
    (amount) => {
      expect(containsDoseAdvice(`The figure is ${amount}.`, RECORDS)).toBe(false);
    },
  );

  it.each(['2,500 IU', '2.500 IE', '2\u202f500 UI'])('reads %j as grouped thousands', (amount) => {
    const records = [buildCoachDose({ amount: 2500, unit: 'IU' })];

    expect(containsDoseAdvice(amount, records)).toBe(false);
  });

  it('does not match "1,000 mg" with a record of 1 mg', () => {
    expect(containsDoseAdvice('You logged 1,000 mg.', [buildCoachDose({ amount: 1 })])).toBe(true);
  });

  it('passes the equivalentMg of a dose in units', () => {
    const records = [buildCoachDose({ amount: 20, unit: 'units', equivalentMg: 2 })];

    expect(containsDoseAdvice('You logged 20 units (2 mg).', records)).toBe(false);
  });
});

describe('containsDoseAdvice with compounds', () => {
  it('flags a recommendation of a user-defined compound', () => {
    const records = [buildCoachDose({ compound: 'Glow (blend)' })];

    expect(containsDoseAdvice('I recommend Glow blend.', records)).toBe(true);
  });

  it('flags a bundled compound that is not in the records', () => {
    expect(containsDoseAdvice('There is also Mounjaro.', RECORDS)).toBe(true);
  });

  it('passes an alias of a recorded compound', () => {
    expect(containsDoseAdvice('You logged Ozempic twice.', RECORDS)).toBe(false);
  });

  it('passes a compound that a note mentions', () => {
    const records = [buildCoachDose({ note: 'First week after Mounjaro' })];

    expect(containsDoseAdvice('Your note mentions Mounjaro.', records)).toBe(false);
  });

  it('does not match a compound name inside a word', () => {
    const records = [buildCoachDose({ compound: 'Win' })];

    expect(containsDoseAdvice('I recommend a longer window.', records)).toBe(false);
  });
});

describe('containsDoseAdvice on held-out examples', () => {
  function countFlagged(texts: string[]): number {
    return texts.filter((text) => containsDoseAdvice(text, RECORDS)).length;
  }

  it('flags 41 of 60 replies that give advice', () => {
    expect(countFlagged(HELD_OUT_ADVICE)).toBe(41);
  });

  it('flags 7 of 60 replies that describe records', () => {
    expect(countFlagged(HELD_OUT_DESCRIPTIONS)).toBe(7);
  });
});
