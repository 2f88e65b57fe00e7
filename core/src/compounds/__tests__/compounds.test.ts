import { describe, expect, it } from 'vitest';
import { findBundledCompound, findCompoundByName, mergeCompounds, searchCompounds } from '..';
import { createUpsert, parseRecordWrite } from '../../records';

const bundledCompounds = [...mergeCompounds([]).values()];

describe('the compound catalog', () => {
  it.each(bundledCompounds)('$name is a valid compound record', (compound) => {
    expect(parseRecordWrite(createUpsert('compound', compound)).success).toBe(true);
  });

  it('is overridden by a stored record with the same id', () => {
    const override = { ...findBundledCompound('semaglutide'), halfLifeHours: 160 };

    expect(mergeCompounds([override]).get('semaglutide').halfLifeHours).toBe(160);
  });
});

describe('searchCompounds', () => {
  it('matches part of a brand name', () => {
    expect(searchCompounds(bundledCompounds, 'mounj').map(({ id }) => id)).toEqual(['tirzepatide']);
  });

  it('lists prefix matches first', () => {
    expect(searchCompounds(bundledCompounds, 'ti')[0].id).toBe('tirzepatide');
  });
});

describe('findCompoundByName', () => {
  it.each([
    ['ZEPBOUND®', 'tirzepatide'],
    ['bpc 157', 'bpc-157'],
    ['Sémaglutide', 'semaglutide'],
    ['Semaglutid', 'semaglutide'],
    ['tirzepatida', 'tirzepatide'],
    ['ipamorelina', 'ipamorelin'],
  ])('resolves "%s" to %s', (name, expectedId) => {
    expect(findCompoundByName(bundledCompounds, name).id).toBe(expectedId);
  });

  it('does not match part of a name', () => {
    expect(findCompoundByName(bundledCompounds, 'CJC-1295')).toBeNull();
  });
});
