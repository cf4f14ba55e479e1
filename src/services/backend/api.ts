import { accountApi } from './account-api';
import { communityApi } from './community-api';
import { stopsApi } from './stops-api';

export const api = { ...stopsApi, ...accountApi, ...communityApi };
