import {ApiClient} from '../../shared/apiClient';

export const devClient = new ApiClient(location.origin);
