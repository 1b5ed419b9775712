import { createVerifiedProvider, registerAccount } from './accounts';

export function movePositionBy4Km({ lat, lng }) {
  return { lat: lat + 0.036, lng };
}

/** Creates an accepted order of ETB 200 that goes 4 km. */
export async function createAcceptedDelivery(position) {
  const pharmacy = await createVerifiedProvider({
    category: 'pharmacy',
    name: 'Abay Pharmacy',
    ...position,
  });
  const item = await pharmacy.api.post('/me/provider/catalog', {
    name: 'Gauze roll',
    kind: 'product',
    price: '100',
  });
  const client = await registerAccount();
  const { id } = await client.api.post('/bookings', {
    kind: 'order',
    providerId: pharmacy.provider.id,
    fulfilment: 'delivery',
    address: { ...movePositionBy4Km(position), text: 'Gerji, behind the school' },
    lines: [{ itemId: item.id, qty: 2 }],
  });
  await pharmacy.api.patch(`/bookings/${id}/state`, { state: 'accepted' });
  return { client, getOrder: () => client.api.get(`/bookings/${id}`) };
}
