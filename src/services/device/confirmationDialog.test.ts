import {
  getLastAlert,
  pressAlertButton,
  resetDevice,
} from '../../../test/deviceDoubles';
import { confirmationDialog } from './confirmationDialog';

const REQUEST = {
  title: 'Delete this capture?',
  message: 'The photo is kept.',
  confirmLabel: 'Delete',
};

beforeEach(resetDevice);

test.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves the %s button to %p', async (label, expected) => {
  const answer = confirmationDialog.confirm(REQUEST);

  pressAlertButton(label);

  expect(await answer).toBe(expected);
});

test('resolves to false when the dialog is dismissed', async () => {
  const answer = confirmationDialog.confirm(REQUEST);

  getLastAlert().options.onDismiss();

  expect(await answer).toBe(false);
});
