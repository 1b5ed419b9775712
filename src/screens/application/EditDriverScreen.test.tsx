import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/fake-api/fixtures/users';
import { fillField, pressButton, pressByRole, renderApp } from '../../../test/renderApp';

const renderEditor = () => renderApp({ user: buildUser('driver'), route: ['EditDriver'] });

it('saves a new plate number', async () => {
  const { api } = await renderEditor();
  await fillField('Plate number', 'AA 1-11111');

  await pressButton('Save');

  expect(api.listRequests('PUT /me/driver')[0].body).toMatchObject({ plateNumber: 'AA 1-11111' });
});

it('warns that another vehicle type needs approval again', async () => {
  await renderEditor();
  await pressByRole('radio', 'Ambulance');

  await pressButton('Save');

  expect(await screen.findByText('Ask for approval again?')).toBeOnTheScreen();
});

describe('in Afaan Oromo', () => {
  const renderOromoEditor = () =>
    renderApp({
      user: buildUser('driver'),
      route: ['EditDriver'],
      storedState: { preferences: { language: 'om' } },
    });

  it('translates the stored city', async () => {
    await renderOromoEditor();

    expect(await screen.findByLabelText('Magaalaa')).toHaveDisplayValue('Finfinnee');
  });

  it('saves an unchanged city under its English name', async () => {
    const { api } = await renderOromoEditor();

    await pressButton('Ol kaa’i');

    expect(api.listRequests('PUT /me/driver')[0].body.city).toBe('Addis Ababa');
  });

  it('does not translate a typed city', async () => {
    await renderOromoEditor();

    await fillField('Magaalaa', 'Adama');

    expect(screen.getByLabelText('Magaalaa')).toHaveDisplayValue('Adama');
  });
});
