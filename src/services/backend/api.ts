import { accountApi } from './account-api';
import { communityApi } from './community-api';
import { realtimeApi } from './realtime-api';
import { stopsApi } from './stops-api';

export const api = { ...stopsApi, ...realtimeApi, ...accountApi, ...communityApi };
