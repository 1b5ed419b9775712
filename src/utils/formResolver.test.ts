import { z } from 'zod';
import { createFormResolver } from './formResolver';

function resolveForm(schema, values) {
  const options = { fields: {}, shouldUseNativeValidation: false };
  return createFormResolver(schema)(values, undefined, options);
}

it("returns the schema's output for valid values", async () => {
  const result = await resolveForm(z.object({ name: z.string().trim() }), { name: ' Hana ' });

  expect(result).toEqual({ values: { name: 'Hana' }, errors: {} });
});

it("reports a field's first issue", async () => {
  const schema = z.object({ code: z.string().min(6, 'too short').regex(/^\d+$/, 'not a number') });

  const { errors } = await resolveForm(schema, { code: 'x' });

  expect(errors.code.message).toBe('too short');
});

it('nests the error of a nested field', async () => {
  const schema = z.object({ address: z.object({ city: z.string('no city') }) });

  const { errors } = await resolveForm(schema, { address: {} });

  expect(errors.address.city.message).toBe('no city');
});
