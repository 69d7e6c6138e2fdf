import { expect, test } from 'vitest';

import { getFieldLabel, suggestDate } from '../../src/features/forms/fieldText';
import { applyFieldEdit } from '../../src/library/forms/editableFields';

test.each([
  ['form1[0].Page1[0].LegalName[0]', 'Legal Name'],
  ['Имя', 'Имя'],
  ['page[0].f1_02[0]', 'Text field'],
])('a field named %s is labelled %s', (name, expected) => {
  expect(getFieldLabel({ name, label: '', type: 'text' })).toBe(expected);
});

test.each([
  [{ label: 'Date' }, '04.03.2027'],
  [{ label: 'DATE SIGNED (YYYYMMDD)' }, '20270304'],
  [{ label: 'Signed on', dateFormat: 'm/d/yy' }, '3/4/27'],
  [{ label: 'Date', maxLength: 4 }, undefined],
  [{ label: 'Date of birth' }, undefined],
  [{ label: 'Candidate' }, undefined],
])('the date for %j is %s', (field, expected) => {
  expect(suggestDate({ type: 'text', ...field }, new Date(2027, 2, 4), 'de-DE')).toBe(expected);
});

test.each([
  { exportValue: '2', expected: { 'status[0]': false, 'status[1]': true } },
  { exportValue: '1', expected: { 'status[1]': true } },
  { exportValue: 'Asian', expected: { 'status[1]': true } },
])(
  'checking a sibling box with export value $exportValue gives $expected',
  ({ exportValue, expected }) => {
    const checked = { name: 'status[0]', type: 'checkbox', value: true, options: [{ value: '1' }] };
    const sibling = {
      ...checked,
      name: 'status[1]',
      value: false,
      options: [{ value: exportValue }],
    };

    expect(applyFieldEdit({}, [{ field: checked }, { field: sibling }], sibling, true)).toEqual(
      expected,
    );
  },
);

test('typing the stored value again leaves nothing to save', () => {
  const field = { name: 'a', type: 'text', value: 'Ada' };

  expect(applyFieldEdit({ a: 'Ad' }, [{ field }], field, 'Ada')).toEqual({});
});
