import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import TypedDateField from '../src/components/fields/TypedDateField';
import { formatCountdown } from '../src/i18n/format';
import { filterOptions } from '../src/i18n/search';

function BirthDate() {
  const [values, setValues] = useState({});
  return <TypedDateField name="birthDate" value={values.birthDate} onSet={setValues} />;
}

const input = () => screen.getByLabelText('Date of birth');

test.each([
  '14031988',
  '14/03/1988',
  '14.3.1988',
  '14-03-1988',
  '1988-03-14',
  '14 Mar 1988',
  '١٤٠٣١٩٨٨',
])('%s is the same date, typed or pasted', (text) => {
  render(<BirthDate />);
  for (const key of text) fireEvent.changeText(input(), input().props.value + key);
  expect(screen.getByText('14 March 1988')).toBeOnTheScreen();
  fireEvent.changeText(input(), '');
  fireEvent.changeText(input(), text);
  expect(input().props.value).toBe('14/03/1988');
});

test('a date pasted over another replaces it', () => {
  render(<BirthDate />);
  fireEvent.changeText(input(), '14/03/1988');
  fireEvent.changeText(input(), '1990-12-01');
  expect(screen.getByText('1 December 1990')).toBeOnTheScreen();
});

test('the countdown gives days and hours, then hours and minutes', () => {
  const minutes = [1440 * 40 + 60, 1440, 125, 5, -3];
  expect(minutes.map((count) => formatCountdown(count * 60_000).replaceAll('\u00a0', ' '))).toEqual(
    ['40 days 1 hour', '1 day 0 hours', '2 hours 5 minutes', '5 minutes', '1 minute'],
  );
});

test('a search puts exact matches first and ignores accents', () => {
  const options = [
    { title: 'Ukraine' },
    { title: 'United Kingdom', terms: ['UK'] },
    { title: 'Côte d’Ivoire' },
  ];
  const titles = (query) => filterOptions(options, query).map(({ title }) => title);
  expect([titles(' uk'), titles('cote divoire')]).toEqual([
    ['United Kingdom', 'Ukraine'],
    ['Côte d’Ivoire'],
  ]);
});
