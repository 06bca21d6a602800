export { expect } from '@playwright/test';

export { ok } from '../../backend/test/support/client';
export { test } from './fixtures';
export * from './page';
export { newAddress, PASSWORD, type Person, type Site } from './site';
export * from './viewports';
