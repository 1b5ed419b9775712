import { screen, waitFor } from '@testing-library/react-native';
import { buildPatientRecord } from '../../../dev/fake-api/fixtures/messaging';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { getCurrentRoute, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

function renderRecords() {
  return renderApp({ user: buildUser('client'), route: ['FamilyRecords'] });
}

it("shows only the chosen family member's records", async () => {
  const { api } = await renderRecords();
  const [member] = api.state.familyMembers;
  api.state.recordsByPatientId[member.id] = [buildPatientRecord({ title: 'Chest X-ray' })];

  await pressByRole('radio', member.name);

  expect(await screen.findByText('Chest X-ray')).toBeOnTheScreen();
  expect(screen.queryByText('Abay Pharmacy')).toBeNull();
});

it('opens a result in another app', async () => {
  const { services } = await renderRecords();
  const open = jest.spyOn(services.files, 'open');

  await pressButton('Open Blood count.pdf');

  await waitFor(() =>
    expect(open.mock.calls).toMatchObject([[{ name: 'result-Blood count.pdf' }]]),
  );
});

it("opens a record's booking", async () => {
  await renderRecords();

  await pressButton('Abay Pharmacy');

  expect(getCurrentRoute()).toMatchObject({
    name: 'BookingDetail',
    params: { bookingId: 'order' },
  });
});
