import { expect } from '@playwright/test';

/** `scope` is a phone, a page or a locator. */
const getRoot = (scope) => (scope.getByRole ? scope : scope.page);

const getByRole = (scope, role, name) => getRoot(scope).getByRole(role, { name, exact: true });

export const getButton = (scope, name) => getByRole(scope, 'button', name);

export const getHeading = (scope, name) => getByRole(scope, 'heading', name);

export const getTextbox = (scope, name) => getByRole(scope, 'textbox', name);

/** Ignores covered screens, which stay mounted. */
export const getVisibleText = (scope, text) =>
  getRoot(scope).getByText(text).filter({ visible: true });

export const expectText = (scope, text) =>
  expect(getVisibleText(scope, text).first()).toBeVisible();
