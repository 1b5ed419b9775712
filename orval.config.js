const input = './server/api/openapi.yaml';

module.exports = {
  client: {
    input,
    output: {
      target: './src/services/api/generated/client.ts',
      mode: 'split',
      client: 'react-query',
      override: { mutator: { path: './src/services/api/httpClient.ts', name: 'sendRequest' } },
    },
  },
  validation: {
    input,
    output: {
      target: './src/services/api/generated/validation.ts',
      client: 'zod',
      override: {
        zod: {
          generate: { body: true, param: false, query: false, header: false, response: false },
        },
      },
    },
  },
};
