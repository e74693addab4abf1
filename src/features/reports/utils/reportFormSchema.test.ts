import { createTestRoadSegments } from '../../../../dev/testing/testRoad';
import { getRoadNetwork } from '../../../domain/road/network';
import { createI18n } from '../../../i18n';
import type { ReportContent, ReportDraft } from '../../../store/reportsStore';
import { createReportFormSchema } from './reportFormSchema';

const VALID_DRAFT: ReportDraft = {
  category: 'debris',
  subtype: null,
  line: null,
  direction: null,
  km: '',
  text: 'A tyre in the lane.',
  photoIds: [],
  contactPhone: '',
};

async function parseDraft(
  overrides: Partial<ReportDraft>,
): Promise<{ content?: ReportContent; messages: string[] }> {
  const { t } = await createI18n('en');
  const schema = createReportFormSchema(t, getRoadNetwork(createTestRoadSegments()));
  const { data, error } = schema.safeParse({ ...VALID_DRAFT, ...overrides });
  return { content: data, messages: error?.issues.map(issue => issue.message) ?? [] };
}

it.each([
  ['10 characters', 'x'.repeat(10)],
  ['1000 emoji', '🚧'.repeat(1000)],
])('accepts a text of %s', async (_name, text) => {
  expect((await parseDraft({ text })).messages).toEqual([]);
});

it.each<[string, Partial<ReportDraft>, string]>([
  ['9 characters among spaces', { text: '  123456789 \n' }, 'Write at least 10 characters.'],
  ['9 emoji', { text: '🚧'.repeat(9) }, 'Write at least 10 characters.'],
  ['1001 characters', { text: 'x'.repeat(1001) }, 'Write at most 1000 characters.'],
  ['a km beyond the road', { km: '31' }, 'Enter a km between 0 and 30.'],
  ['a short phone number', { contactPhone: '123' }, 'Enter 6 to 15 digits. It may start with +.'],
])('rejects %s', async (_name, overrides, message) => {
  expect((await parseDraft(overrides)).messages).toEqual([message]);
});

it('converts input as people type it', async () => {
  const typed = { km: '12,5', text: ' First line\r\nsecond ', contactPhone: '(000) 111-222' };

  const { content } = await parseDraft(typed);

  expect(content).toMatchObject({
    km: 12.5,
    text: 'First line\nsecond',
    contactPhone: '000111222',
  });
});

it('converts blank optional fields to null', async () => {
  const { content } = await parseDraft({ km: ' ', contactPhone: ' ' });

  expect(content).toMatchObject({ km: null, contactPhone: null });
});
