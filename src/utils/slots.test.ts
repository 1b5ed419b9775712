import { buildSlot } from '../../dev/fake-api/fixtures/providers';
import { toPage } from '../../dev/fake-api/records';
import { groupSlotStartsByDate } from './slots';

it('puts each slot once on its Addis Ababa date', () => {
  const at2300 = '2027-01-11T20:00:00Z';
  const atMidnight = '2027-01-11T21:00:00Z';

  expect(groupSlotStartsByDate(toPage([buildSlot(at2300), buildSlot(atMidnight)]))).toEqual({
    '2027-01-11': [at2300],
    '2027-01-12': [atMidnight],
  });
});
