import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import {
  buildCheckIn,
  buildCompound,
  buildDoseLog,
  buildProtocolStatusChange,
  buildWeightEntry,
} from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { renderReportHtml } from './renderReport';

/** Puts `text` in every field that the user can type in. */
function renderWithUserText(text: string): Promise<string> {
  const compound = buildCompound({ name: text, halfLifeHours: 100, halfLifeSource: text });
  const diary = buildDiary(buildPlan({ name: text, compoundId: compound.id }), {
    compound: [compound],
    doseLog: [buildDoseLog({ compoundId: compound.id, note: text })],
    checkIn: [buildCheckIn({ sideEffects: [text], note: text })],
    weightEntry: [buildWeightEntry()],
  });
  return renderReportHtml(diary, { personName: text, hasNotes: true });
}

describe('user text in the report', () => {
  it.each([
    ['<script>alert(1)</script>', '&lt;script&gt;alert(1)&lt;/script&gt;'],
    ['"></td></svg><img src=x>', '&quot;&gt;&lt;/td&gt;&lt;/svg&gt;&lt;img src=x&gt;'],
    ['<!-- B&B', '&lt;!-- B&amp;B'],
  ])('prints %s as text', async (text, escapedText) => {
    const markup = await renderWithUserText(text);

    expect(markup).not.toContain(text);
    expect(markup).toContain(`Note: ${escapedText}`);
  });

  it('is not read as a translation placeholder', async () => {
    expect(await renderWithUserText('$t(title) {{note}}')).toContain('Note: $t(title) {{note}}');
  });

  it('leaves the document without a reference to another resource', async () => {
    expect(await renderWithUserText('Plain')).not.toMatch(
      /\b(src|href)=|@import|url\((?!#)|https?:/,
    );
  });

  it('omits notes unless they are chosen', async () => {
    const records = {
      doseLog: [buildDoseLog({ note: 'Private' })],
      checkIn: [buildCheckIn({ note: 'Private' })],
    };

    expect(await renderReportHtml(records)).not.toContain('Private');
  });

  it('has no trace of a compound that is not selected', async () => {
    const plan = buildPlan();
    const diary = buildDiary(plan, {
      doseLog: [buildDoseLog()],
      protocolStatusChange: [buildProtocolStatusChange({ protocolId: plan.protocol[0].id })],
      weightEntry: [buildWeightEntry()],
    });

    expect(await renderReportHtml(diary, { compounds: [] })).not.toMatch(
      /Semaglutide|Weekly plan|abdomen/,
    );
  });
});
