export { expect } from '@playwright/test';
export { eventually } from '../../forge/client';
export { createAccount, readScopes, unique, writeScopes } from '../../forge/seed';
export { faults, startRelay } from '../../relay/relay';
export { expectAccessible } from './accessibility';
export { connect } from './connect';
export { test } from './fixtures';
export { button, field, htmlFrame } from './locators';
export { longPress, swipe } from './touch';
