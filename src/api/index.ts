export { getApiUrl } from './client';
export { ApiError, hasErrorCode, hasErrorStatus, isNetworkError, isTransientError } from './errors';
export * from './pagination';
export * from './request';
export * from './requestTime';
export type * from './types';
