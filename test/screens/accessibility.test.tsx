import { screen } from 'expo-router/testing-library';

import { insertSampleData } from '@dev/sampleData/insertSampleData';
import { renderApp } from '@test/app';
import { createTestServices } from '@test/services/testServices';

const URLS = [
  '/',
  '/payments',
  '/clients',
  '/items',
  '/settings',
  '/documents/new',
  '/documents/new?kind=estimate',
  '/templates',
  '/clients/harbor',
  '/items/labour',
  '/report',
  '/import/clients',
  '/premium',
  '/premium/restore',
  '/settings/business',
  '/settings/payment',
  '/settings/tax',
  '/settings/defaults',
  '/settings/numbering',
  '/settings/backup',
];

function isControl(node) {
  return node.type === 'TextInput' || (node.type === 'View' && node.props.onClick !== undefined);
}

function hasRoleAndLabel({ type, props }) {
  const role = type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
  return Boolean(role && (props['aria-label'] ?? props.accessibilityLabel));
}

it.each(URLS)('gives every control at %s a role and a label', async (url) => {
  const services = await createTestServices();
  await insertSampleData(services);
  await renderApp(services, url);

  const controls = screen.UNSAFE_root.findAll(isControl);

  expect(controls.length).toBeGreaterThan(0);
  expect(
    controls.filter((control) => !hasRoleAndLabel(control)).map((control) => control.props.style),
  ).toEqual([]);
});
