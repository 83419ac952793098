export * from './countries';
export * from './errorMessages';
export * from './format';
export * from './instance';
export * from './language';
export * from './useLocale';
