import { describe, expect, it } from 'vitest';
import { capitalizeLabel, joinLabels, preventLabelBreaks } from '../labels';

describe('joinLabels', () => {
  it('omits absent labels', () => {
    expect(joinLabels(['Today', null, false, '', 'Left arm'])).toBe('Today · Left arm');
  });
});

describe('preventLabelBreaks', () => {
  it('replaces the spaces of a label of maxLength characters', () => {
    expect(preventLabelBreaks('Today · Left arm', 8)).toBe('Today · Left\u00A0arm');
  });

  it('lets a longer label wrap', () => {
    expect(preventLabelBreaks('Today · Right arm', 8)).toBe('Today · Right arm');
  });

  it('lets text without a separator wrap', () => {
    expect(preventLabelBreaks('Left arm', 8)).toBe('Left arm');
  });
});

describe('capitalizeLabel', () => {
  it('changes only the first letter', () => {
    expect(capitalizeLabel('enero de 2027')).toBe('Enero de 2027');
  });
});
