import { getButton, pressButton, renderApp, restartApp, selectOption } from '@test/app';
import { createTestServices } from '@test/services/testServices';

it('gives a new document the template that was chosen last', async () => {
  const services = await createTestServices();
  await renderApp(services, '/documents/new');
  await pressButton('Template, Standard');
  await selectOption('Compact');

  await restartApp(services, '/documents/new');

  expect(getButton('Template, Compact')).toBeOnTheScreen();
});
