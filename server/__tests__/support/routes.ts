import { draftClue, signUp, STOP, verdict } from './service';

/** Every route in the OpenAPI document, as "GET /stops/{id}", with its description. */
export async function documentedRoutes(request): Promise<Map<string, any>> {
  const { paths } = (await request('GET /openapi.json')).body;
  return new Map(
    Object.entries(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [`${method.toUpperCase()} ${path}`, operation]),
    ),
  );
}

/** For each route: the lowest role that may use it, then a good request's id, query and body. */
export const goodRequests = ({ own, others, account = signUp() }) => ({
  'GET /health': ['anyone'],
  'GET /ping': ['anyone'],
  'GET /stops/nearby': [
    'anyone',
    {
      query: {
        lat: STOP.lat,
        lon: STOP.lon,
        radiusM: 500,
        limit: 5,
        include: 'clues',
        alsoIds: 'a',
        layout: 'columns',
      },
    },
  ],
  'GET /stops/search': ['anyone', { query: { q: 'harbor' } }],
  'GET /stops/{id}': ['anyone', { id: STOP.id }],
  'GET /stops/{id}/clues': ['anyone', { id: STOP.id }],
  'GET /stops/{id}/predictions': ['anyone', { id: STOP.id }],
  'GET /stops/{id}/alerts': ['anyone', { id: STOP.id }],
  'GET /alerts': ['anyone'],
  'GET /predictions': ['anyone', { query: { stopIds: STOP.id } }],
  'POST /stops/{id}/reports': ['anyone', { id: STOP.id, body: { id: own.id, reason: 'No sign' } }],
  'POST /auth/signup': ['anyone', { body: account }],
  'POST /auth/login': ['anyone', { body: account }],
  'POST /clues': ['volunteer', { body: draftClue() }],
  'PUT /clues/{id}': ['volunteer', { id: own.id, body: draftClue({ kind: 'pole' }) }],
  'DELETE /clues/{id}': ['volunteer', { id: own.id }],
  'GET /moderation/clues': ['moderator', { query: { offset: 0, limit: 5 } }],
  'POST /moderation/clues': ['moderator', { body: verdict(others, 'reject', 'Unclear') }],
  'POST /clues/{id}/flags': ['volunteer', { id: others.id, body: { reason: 'Wrong' } }],
  'GET /moderation/reports': ['moderator', { query: { offset: 0, limit: 5 } }],
  'DELETE /moderation/reports/{id}': ['moderator', { id: own.id }],
  'GET /saved-routes': ['rider'],
  'PUT /saved-routes': [
    'rider',
    {
      body: [
        {
          id: 'a',
          routeId: '71',
          directionId: 1,
          stopId: STOP.id,
          sortOrder: 0,
          useCount: 0,
          lastUsedAt: own.createdAt,
        },
      ],
    },
  ],
  'GET /account': ['rider'],
  'GET /account/rejections': ['rider'],
  'PUT /account': ['rider', { body: { displayName: 'Renamed' } }],
  'DELETE /account': ['rider'],
  'POST /auth/logout': ['anyone'],
});

export const send = (request, route, { id = '', query = {}, body = undefined } = {}) =>
  request(`${route.replace('{id}', id)}?${new URLSearchParams(query)}`, body);
