import { parseBirthDate, switchCalendar } from './birthDate';

const buildInput = (calendar, day, month, year) => ({ calendar, day, month, year });

beforeEach(() => jest.setSystemTime(new Date('2027-10-01T09:00:00Z')));

describe('parseBirthDate', () => {
  it.each([
    ['gregorian', '01', '2', '2022', '2022-02-01'],
    ['gregorian', ' 29', '2', '2024 ', '2024-02-29'],
    ['ethiopian', '6', '13', '2019', '2027-09-11'],
    ['ethiopian', '1', '1', '2020', '2027-09-12'],
  ])('reads %s %s/%s/%s as %s', (calendar, day, month, year, expectedDate) => {
    expect(parseBirthDate(buildInput(calendar, day, month, year))).toEqual({ date: expectedDate });
  });

  it.each([
    ['gregorian', '29', '2', '2023', 'invalidDay'],
    ['gregorian', '0', '2', '2023', 'invalidDay'],
    ['ethiopian', '31', '1', '2015', 'invalidDay'],
    ['ethiopian', '6', '13', '2018', 'invalidDay'],
    ['gregorian', '1', '2', '98', 'invalidYear'],
    ['ethiopian', '1', '2', '2022', 'future'],
    ['gregorian', '1', '', '2022', 'incomplete'],
  ])('refuses %s %s/%s/%s as %s', (calendar, day, month, year, expectedError) => {
    expect(parseBirthDate(buildInput(calendar, day, month, year))).toEqual({
      error: expectedError,
    });
  });
});

describe('switchCalendar', () => {
  it('converts a valid date', () => {
    expect(switchCalendar(buildInput('gregorian', '11', '9', '2027'), 'ethiopian')).toEqual(
      buildInput('ethiopian', '6', '13', '2019'),
    );
  });

  it('clears only the month of an incomplete date', () => {
    expect(switchCalendar(buildInput('gregorian', '11', '9', ''), 'ethiopian')).toEqual(
      buildInput('ethiopian', '11', '', ''),
    );
  });
});
