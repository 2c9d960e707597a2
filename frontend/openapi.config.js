/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: '../backend/openapi.json',
  apiFile: './src/services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/services/api/generated.ts',
  exportName: 'api',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
  useUnknown: true,
  encodePathParams: true,
  // These POST routes only compute, so the app treats them as queries.
  endpointOverrides: [{ pattern: ['checkPlannedTrade', 'getRuleSentence', 'runRuleTest'], type: 'query' }],
  // The generator sends every body as JSON, so features declare their multipart endpoints themselves.
  filterEndpoints: (_name, { operation }) => !operation.requestBody?.content?.['multipart/form-data'],
};
