import { format } from 'node:util';

// A test that expects a warning or an error replaces the method with `jest.spyOn`.
const unexpectedMessages: string[] = [];

function recordMessage(...values: unknown[]): void {
  unexpectedMessages.push(format(...values));
}

beforeEach(() => {
  console.warn = recordMessage;
  console.error = recordMessage;
});

afterEach(() => {
  const messages = unexpectedMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n\n')}`);
});
