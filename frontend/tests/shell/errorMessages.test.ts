import { getErrorMessage } from '@/services/api/errors';

import openapi from '../../../backend/openapi.json';

test('every error code of the API has its own wording', () => {
  const fallback = getErrorMessage(new Error('unknown'));
  const codes = openapi.components.schemas.ErrorResponse.properties.code.enum;

  expect(codes.filter((code) => getErrorMessage({ code, status: 400 }) === fallback)).toEqual([
    'internalError',
  ]);
});
