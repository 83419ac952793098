export { expect } from '@playwright/test';

export { ApiClient } from './apiClient';
export { type AppOptions, test } from './fixtures';
export { signInSeedUser } from './seedUsers';
export { getStack } from './stack';
export { generateEmail, listMessages, signInUser, type TestUser, waitForSignInCode } from './users';
